import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui';
import { LANGUAGE_OPTIONS, setLanguage, useLanguage } from '@/locales/i18n';
import { showErrorToast } from '@/stores/toast';

export function LanguageChips() {
  const { t } = useTranslation('auth');
  return (
    <ChipGroup
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={(language) => setLanguage(language).catch(showErrorToast)}
    />
  );
}
