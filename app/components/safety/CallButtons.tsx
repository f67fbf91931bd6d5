import type { HelplineNumber } from '@aydede/core/safety';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Text } from '@/components/ui';

export function CallButtons({ phoneNumbers }: { phoneNumbers: readonly HelplineNumber[] }) {
  const { t } = useTranslation('safety');
  const [failedNumber, setFailedNumber] = useState<HelplineNumber | null>(null);
  const callNumber = (phoneNumber: HelplineNumber) =>
    Linking.openURL(`tel:${phoneNumber}`).catch(() => setFailedNumber(phoneNumber));
  return (
    <>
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
    </>
  );
}
