import { LEVEL_TITLES, URGENCY_LEVELS } from '@aydede/core/safety';
import { useTranslation } from 'react-i18next';
import { AnswerLine } from '@/components/guidance/AnswerLine';
import { CallButtons } from '@/components/safety/CallButtons';
import { Card, Screen, Text } from '@/components/ui';
import { useLanguage } from '@/locales/i18n';

export function UrgentSignsScreen() {
  const { t } = useTranslation('safety');
  const language = useLanguage();
  return (
    <Screen title={t('signs.title')}>
      <Card className="gap-2">
        <Text>{t('signs.intro')}</Text>
        <CallButtons phoneNumbers={['112', '114']} />
      </Card>
      {URGENCY_LEVELS.map((level) => (
        <Card key={level} className="gap-1">
          <Text variant="heading" role="heading">
            {LEVEL_TITLES[level][language]}
          </Text>
          {t(`signs.${level}`, { returnObjects: true }).map((text) => (
            <AnswerLine key={text} type="tip" text={text} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
