import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MentorList } from '@/components/community/MentorList';
import { ThreadList } from '@/components/community/ThreadList';
import { Button, Screen, TextTabs } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';

const TABS = ['threads', 'mentors'] as const;

export function GroupScreen({ route, navigation }: ScreenProps<'Group'>) {
  const { t } = useTranslation('community');
  const { groupId } = route.params;
  const [tab, setTab] = useState<(typeof TABS)[number]>('threads');
  const title = t(`groups.${groupId}.name`);
  return (
    <Screen title={title} isScrollable={false}>
      <TextTabs
        label={title}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'mentors' ? (
        <MentorList groupId={groupId} />
      ) : (
        <>
          <ThreadList path={`/groups/${groupId}/posts`} emptyMessage={t('emptyGroup')} />
          <View className="pb-3">
            <Button
              icon="create-outline"
              label={t('thread.new')}
              onPress={() => navigation.navigate('NewThread', { groupId })}
            />
          </View>
        </>
      )}
    </Screen>
  );
}
