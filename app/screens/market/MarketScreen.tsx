import { LISTING_KINDS } from '@aydede/core/market';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InboxButton } from '@/components/market/InboxButton';
import { ListingSearch } from '@/components/market/ListingSearch';
import { OwnListings } from '@/components/market/OwnListings';
import { Button, Screen, TextTabs } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';

const TABS = [...LISTING_KINDS, 'own'] as const;

export function MarketScreen({ navigation }: ScreenProps<'Market'>) {
  const { t } = useTranslation('market');
  const [tab, setTab] = useState<(typeof TABS)[number]>('sale');
  const options = TABS.map((value) => ({
    value,
    label: t(value === 'own' ? 'ownListings' : `kinds.${value}`),
  }));
  return (
    <Screen title={t('title')} headerAction={<InboxButton />} isScrollable={false}>
      <TextTabs label={t('title')} options={options} value={tab} onChange={setTab} />
      {tab === 'own' ? <OwnListings /> : <ListingSearch kind={tab} />}
      <View className="pb-3">
        <Button
          icon="add"
          label={t('newListing')}
          onPress={() => navigation.navigate('ListingEditor', tab === 'own' ? {} : { kind: tab })}
        />
      </View>
    </Screen>
  );
}
