import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useClock } from '@/hooks/useClock';
import { formatTimer } from '@/locales/format';

export function TimerDigits({ getDurationMs }: { getDurationMs(nowMs: number): number }) {
  const { t } = useTranslation('care');
  const timerText = useClock((nowMs) => formatTimer(getDurationMs(nowMs)));
  return (
    <View accessible role="timer" aria-label={timerText} className="flex-row justify-center py-2">
      {(['hours', 'minutes', 'seconds'] as const).map((unit, index) => (
        <Fragment key={unit}>
          {index > 0 && <Text variant="monoHero">:</Text>}
          <View className="items-center">
            <Text variant="monoHero">{timerText.split(':')[index]?.padStart(2, '0')}</Text>
            <Text variant="small" tone="muted">
              {t(`timerUnits.${unit}`)}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
