import type { Group } from '@aydede/core/community';
import { useTranslation } from 'react-i18next';
import { LinkCard, QueryFallback, Screen, Text, TextLink } from '@/components/ui';
import { useCommunityOverview } from '@/hooks/community/useCommunityOverview';
import type { ScreenProps } from '@/navigation/routes';

export function CommunityScreen({ navigation }: ScreenProps<'Community'>) {
  const { t } = useTranslation('community');
  const query = useCommunityOverview();
  const overview = query.data;

  function renderGroup({ id: groupId, babyNames }: Group) {
    const isOwn = babyNames.length > 0;
    return (
      <LinkCard
        key={groupId}
        icon={isOwn ? 'heart' : 'people'}
        title={t(`groups.${groupId}.name`)}
        subtitle={
          isOwn ? t('ownGroup', { names: babyNames.join(', ') }) : t(`groups.${groupId}.topics`)
        }
        onPress={() => navigation.navigate('Group', { groupId })}
      />
    );
  }

  return (
    <Screen title={t('title')}>
      {overview ? (
        <>
          <LinkCard
            icon="chatbubble-ellipses"
            title={t('myThreads.title')}
            subtitle={
              overview.unreadThreadCount > 0
                ? t('unreadThreads', { count: overview.unreadThreadCount })
                : t('myThreads.hint')
            }
            onPress={() => navigation.navigate('MyThreads')}
          />
          {overview.isModerator && (
            <LinkCard
              icon="shield-checkmark"
              title={t('review.title')}
              subtitle={t('review.hint')}
              onPress={() => navigation.navigate('ReviewQueue')}
            />
          )}
          <Text variant="heading" role="heading" className="pt-2">
            {t('groupsTitle')}
          </Text>
          {overview.groups.map(renderGroup)}
          <TextLink
            label={t('blocked.title')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
