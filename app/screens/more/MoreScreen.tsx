import { useTranslation } from 'react-i18next';
import { SettingsLink } from '@/components/account/SettingsLink';
import { CommunityLink } from '@/components/community/CommunityLink';
import { MarketLink } from '@/components/market/MarketLink';
import { PhotosLink } from '@/components/photos/PhotosLink';
import { SharingLink } from '@/components/sharing/SharingLink';
import { SoundsLink } from '@/components/sounds/SoundsLink';
import { Screen } from '@/components/ui';

export function MoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.More')}>
      <PhotosLink />
      <CommunityLink />
      <MarketLink />
      <SoundsLink />
      <SharingLink />
      <SettingsLink />
    </Screen>
  );
}
