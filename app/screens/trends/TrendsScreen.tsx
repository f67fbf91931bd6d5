import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';

export function TrendsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Trends')} />;
}
