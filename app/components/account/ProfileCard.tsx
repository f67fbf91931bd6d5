import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup, SelectRow, ValueRow } from '@/components/ui';
import { LANGUAGE_OPTIONS, setLanguage, useLanguage } from '@/locales/i18n';
import { useUser } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

export function ProfileCard() {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const navigation = useNavigation();
  const { displayName, email } = useUser();
  return (
    <Card padding="rows">
      <RowGroup>
        <ValueRow
          label={t('name.label')}
          value={displayName || t('common:add')}
          icon="chevron-forward"
          onPress={() => navigation.navigate('DisplayName')}
        />
        <ValueRow label={t('auth:email')} value={email} />
        <SelectRow
          label={t('auth:language')}
          options={LANGUAGE_OPTIONS}
          value={useLanguage()}
          onChange={(language) => setLanguage(language).catch(showErrorToast)}
        />
      </RowGroup>
    </Card>
  );
}
