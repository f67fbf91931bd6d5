import { EXPORT_FILES } from '@aydede/core/export';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/account/ActionButton';
import { InfoCard } from '@/components/account/InfoCard';
import { Notice, Screen } from '@/components/ui';
import { shareExport } from '@/data/account/shareExport';
import { useAccount } from '@/stores/session';

const EXPORT_OPTIONS = [
  { format: 'json', icon: 'archive', variant: 'solid' },
  { format: 'csv', icon: 'grid', variant: 'outline' },
] as const;

export function ExportScreen() {
  const { t } = useTranslation('account');
  const account = useAccount();
  return (
    <Screen title={t('export.title')}>
      {EXPORT_OPTIONS.map(({ format, icon, variant }) => (
        <InfoCard
          key={format}
          icon={icon}
          title={t(`export.${format}.title`)}
          text={t(`export.${format}.text`)}
        >
          <ActionButton
            variant={variant}
            label={t(`export.${format}.button`)}
            runAction={() => shareExport(account, EXPORT_FILES[format])}
            fallbackError={t('export.failed')}
          />
        </InfoCard>
      ))}
      <Notice icon="lock-open-outline" message={t('export.notEncrypted')} />
    </Screen>
  );
}
