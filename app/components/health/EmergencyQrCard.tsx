import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Card, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { getServices } from '@/platform/services';
import { useBaby } from '@/stores/babies';
import { showErrorToast } from '@/stores/toast';

export function EmergencyQrCard({ url }: { url: string }) {
  const { t } = useTranslation('health');
  const { name } = useBaby();

  function shareLink() {
    getServices().shareText(t('emergency.shareMessage', { name, url })).catch(showErrorToast);
  }

  return (
    <Card className="items-center gap-3">
      <View
        accessible
        role="img"
        aria-label={t('emergency.qrCode')}
        className="overflow-hidden rounded-card"
      >
        <QRCode value={url} size={232} quietZone={28} color={COLORS.sky.top} />
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        {t('emergency.scanHint')}
      </Text>
      <Button variant="outline" icon="link" label={t('emergency.shareLink')} onPress={shareLink} />
    </Card>
  );
}
