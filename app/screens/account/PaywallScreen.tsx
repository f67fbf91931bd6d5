import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';

export function PaywallScreen() {
  const { t } = useTranslation('plans');
  return <Screen title={t('title')} />;
}
