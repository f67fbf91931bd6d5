import { useTranslation } from 'react-i18next';
import { ThreadList } from '@/components/community/ThreadList';
import { Screen } from '@/components/ui';

export function MyThreadsScreen() {
  const { t } = useTranslation('community');
  return (
    <Screen title={t('myThreads.title')} isScrollable={false}>
      <ThreadList path="/me/threads" emptyMessage={t('myThreads.empty')} />
    </Screen>
  );
}
