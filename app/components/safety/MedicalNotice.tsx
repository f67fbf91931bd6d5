import { MEDICAL_NOTICE } from '@aydede/core/safety';
import { Text } from '@/components/ui';
import { useLanguage } from '@/locales/i18n';

export function MedicalNotice() {
  return (
    <Text variant="small" tone="muted">
      {MEDICAL_NOTICE[useLanguage()]}
    </Text>
  );
}
