import type { VaccineVisit } from '@aydede/core/vaccines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button, Card, Icon, IconDisc, RowGroup, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { formatDate } from '@/locales/format';
import { formatVisitTitle } from '@/locales/healthText';
import { VaccineRow } from './VaccineRow';
import type { VaccineSelection } from './VaccineSheet';

const STATUS_DISCS = {
  done: { name: 'checkmark', color: COLORS.diaper },
  due: { name: 'notifications', color: COLORS.feed },
  overdue: { name: 'alert', color: COLORS.danger.text },
  upcoming: { name: 'calendar', color: COLORS.sleep },
  askDoctor: { name: 'help', color: COLORS.white },
} as const;

interface VaccineVisitCardProps {
  visit: VaccineVisit;
  isInitiallyExpanded: boolean;
  onSelect(selection: VaccineSelection): void;
}

export function VaccineVisitCard({ visit, isInitiallyExpanded, onSelect }: VaccineVisitCardProps) {
  const { t } = useTranslation('health');
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const title = formatVisitTitle(visit);
  const statusLabel = t(`vaccines.status.${visit.status}`);
  const subtitle =
    visit.status === 'done'
      ? statusLabel
      : `${statusLabel} · ${formatDate(visit.dueDate, 'medium')}`;
  const pendingVaccines = visit.vaccines.filter(({ status }) => status !== 'done');
  return (
    <Card padding="rows" testID={`visit-${visit.key}`}>
      <RowGroup>
        <Pressable
          role="button"
          aria-label={`${title}, ${subtitle}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="flex-row items-center gap-3 py-2 active:opacity-70"
        >
          <IconDisc size={28} {...STATUS_DISCS[visit.status]} />
          <View className="flex-1">
            <Text variant="heading">{title}</Text>
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={COLORS.muted} />
        </Pressable>
        {isExpanded &&
          visit.vaccines.map((vaccine) => (
            <VaccineRow
              key={vaccine.code}
              vaccine={vaccine}
              onPress={() => onSelect({ title: vaccine.name, vaccines: [vaccine] })}
            />
          ))}
      </RowGroup>
      {isExpanded && pendingVaccines.length > 1 && (
        <View className="pb-3 pt-1">
          <Button
            variant={visit.status === 'due' ? 'solid' : 'outline'}
            label={t('vaccines.markVisit')}
            onPress={() => onSelect({ title, vaccines: pendingVaccines })}
          />
        </View>
      )}
    </Card>
  );
}
