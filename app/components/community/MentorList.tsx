import type { GroupId, Mentor } from '@aydede/core/community';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/social/PagedList';
import { UserAvatar } from '@/components/social/UserAvatar';
import { Button, Card, Chip, EmptyState, Text } from '@/components/ui';
import { useCommunityOverview } from '@/hooks/community/useCommunityOverview';
import { usePagedQuery } from '@/hooks/social/useRemoteQuery';
import { formatUserName } from '@/locales/socialText';
import { useAccount } from '@/stores/session';

export function MentorList({ groupId }: { groupId: GroupId }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const query = usePagedQuery<Mentor>(`/groups/${groupId}/mentors`, 'mentors');
  const group = useCommunityOverview().data?.groups.find(({ id }) => id === groupId);
  const intro = group?.mentorIntro ?? null;

  function renderMentor(mentor: Mentor) {
    const name = formatUserName(mentor);
    return (
      <Card className="flex-row items-center gap-3">
        <UserAvatar user={mentor} />
        <View className="flex-1">
          <Text variant="strong">{mentor.id === userId ? t('self', { name }) : name}</Text>
          <Text variant="caption" tone="muted">
            {mentor.intro || t('mentors.badge')}
          </Text>
        </View>
        {mentor.id !== userId && (
          <Chip
            label={t('mentors.ask')}
            onPress={() => navigation.navigate('NewThread', { groupId, askedUser: mentor })}
          />
        )}
      </Card>
    );
  }

  const header = (
    <View className="gap-3 pb-3">
      <Text variant="caption" tone="muted">
        {t('mentors.about')}
      </Text>
      {(group?.canMentor || intro !== null) && (
        <Button
          variant="outline"
          icon="ribbon"
          label={t(intro === null ? 'mentors.join' : 'mentors.edit')}
          onPress={() => navigation.navigate('MentorProfile', { groupId, intro })}
        />
      )}
    </View>
  );
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={renderMentor}
      emptyState={<EmptyState icon="ribbon" message={t('mentors.empty')} />}
    />
  );
}
