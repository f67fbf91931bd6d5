import { renderQrCodePage } from '@aydede/core/emergency';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { Button, Card, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useLanguage } from '@/locales/i18n';
import { getServices } from '@/platform/services';
import { useBaby } from '@/stores/babies';
import { showErrorToast } from '@/stores/toast';

export function EmergencyQrCard({ url }: { url: string }) {
  const { t } = useTranslation('health');
  const { name } = useBaby();
  const language = useLanguage();
  const svgRef = useRef<Svg | null>(null);

  function shareQrCode() {
    svgRef.current?.toDataURL((pngBase64) => {
      const html = renderQrCodePage(name, pngBase64, language);
      getServices().sharePdf(html, 'aydede-qr.pdf').catch(showErrorToast);
    });
  }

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
        <QRCode
          value={url}
          size={232}
          quietZone={28}
          color={COLORS.sky.top}
          getRef={(svg: Svg | null) => {
            svgRef.current = svg;
          }}
        />
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        {t('emergency.scanHint')}
      </Text>
      <Button icon="share-outline" label={t('emergency.shareCode')} onPress={shareQrCode} />
      <Button variant="outline" icon="link" label={t('emergency.shareLink')} onPress={shareLink} />
    </Card>
  );
}
