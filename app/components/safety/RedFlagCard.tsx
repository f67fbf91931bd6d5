import { getUrgentAdvice, type HelplineNumber, type RedFlag } from '@aydede/core/safety';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';
import { useLanguage } from '@/locales/i18n';

export function RedFlagCard({ redFlag }: { redFlag: RedFlag }) {
  const { t } = useTranslation('safety');
  const { title, advice, phoneNumbers } = getUrgentAdvice(redFlag, useLanguage());
  const [failedNumber, setFailedNumber] = useState<HelplineNumber | null>(null);
  const callNumber = (phoneNumber: HelplineNumber) =>
    Linking.openURL(`tel:${phoneNumber}`).catch(() => setFailedNumber(phoneNumber));
  return (
    <View role="alert" aria-live="assertive" className="gap-2 rounded-card bg-danger p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="warning" size={24} />
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="caption">{advice}</Text>
      {phoneNumbers.map((phoneNumber, index) => (
        <Button
          key={phoneNumber}
          icon="call"
          variant={index === 0 ? 'solid' : 'outline'}
          label={t(`call.${phoneNumber}`)}
          onPress={() => callNumber(phoneNumber)}
        />
      ))}
      {failedNumber !== null && (
        <Text variant="captionStrong">{t('callFailed', { phoneNumber: failedNumber })}</Text>
      )}
    </View>
  );
}
