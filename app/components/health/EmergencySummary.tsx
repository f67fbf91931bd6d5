import {
  EMPTY_SECTION_TEXT,
  listCardSections,
  splitPhoneNumbers,
  type EmergencyDetails,
} from '@aydede/core/emergency';
import { Linking, View } from 'react-native';
import { QueryFallback, Text, TextLink } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { formatDate } from '@/locales/format';
import { useLanguage } from '@/locales/i18n';
import { useBaby } from '@/stores/babies';
import { showErrorToast } from '@/stores/toast';
import { SectionCard } from './SectionCard';

function CardLine({ line }: { line: string }) {
  return (
    <View className="flex-row flex-wrap items-center">
      {splitPhoneNumbers(line).map(({ text, url }, index) =>
        url ? (
          <TextLink
            key={index}
            label={text}
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
          />
        ) : (
          <Text key={index} className="shrink">
            {text}
          </Text>
        ),
      )}
    </View>
  );
}

/** The content of the public page, built from the phone's own records. */
export function EmergencySummary({ details }: { details: EmergencyDetails }) {
  const language = useLanguage();
  const baby = useBaby();
  const today = useToday(baby.timeZone);
  const allergyQuery = useRecords(baby.id, 'allergy');
  const medicationQuery = useRecords(baby.id, 'medication');
  if (!allergyQuery.data) return <QueryFallback query={allergyQuery} />;
  if (!medicationQuery.data) return <QueryFallback query={medicationQuery} />;

  const content = {
    details,
    allergies: allergyQuery.data,
    medications: medicationQuery.data,
    today,
  };
  return (
    <SectionCard title={`${baby.name} · ${formatDate(baby.birthDate)}`}>
      {listCardSections(content, language).map(({ field, title, lines }) => (
        <View key={field} className="py-2.5">
          <Text variant="captionStrong" tone="muted">
            {title}
          </Text>
          {lines.length === 0 && <Text tone="muted">{EMPTY_SECTION_TEXT[language]}</Text>}
          {lines.map((line, index) => (
            <CardLine key={index} line={line} />
          ))}
        </View>
      ))}
    </SectionCard>
  );
}
