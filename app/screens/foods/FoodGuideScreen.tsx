import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FoodList } from '@/components/foods/FoodList';
import { RecipeList } from '@/components/foods/RecipeList';
import { QueryFallback, Screen, TextField, TextTabs } from '@/components/ui';
import { useFoodProfile } from '@/hooks/foods/useFoodProfile';

const TABS = ['foods', 'recipes'] as const;
const MAX_QUERY_LENGTH = 60;

export function FoodGuideScreen() {
  const { t } = useTranslation('foods');
  const { profile, pendingQuery } = useFoodProfile();
  const [tab, setTab] = useState<(typeof TABS)[number]>('foods');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const List = tab === 'foods' ? FoodList : RecipeList;
  return (
    <Screen title={t('guide.title')} isScrollable={false}>
      <TextTabs
        label={t('guide.title')}
        options={TABS.map((value) => ({ value, label: t(`guide.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <TextField
        isLabelHidden
        label={t('guide.search')}
        placeholder={t('guide.search')}
        value={searchText}
        onChange={setSearchText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {profile ? <List profile={profile} query={query} /> : <QueryFallback query={pendingQuery} />}
    </Screen>
  );
}
