import { MAX_MEMBER_COUNT } from '@aydede/core/babies';
import { useTranslation } from 'react-i18next';
import { InviteCard } from '@/components/sharing/InviteCard';
import { MemberRow } from '@/components/sharing/MemberRow';
import { Card, RowGroup, Screen, Text } from '@/components/ui';
import { useBaby } from '@/stores/babies';

export function SharingScreen() {
  const { t } = useTranslation('sharing');
  const { members } = useBaby();
  return (
    <Screen title={t('title')}>
      <Card padding="rows">
        <RowGroup>
          {members.map((member) => (
            <MemberRow key={member.userId} member={member} />
          ))}
        </RowGroup>
      </Card>
      {members.length < MAX_MEMBER_COUNT ? (
        <InviteCard />
      ) : (
        <Text variant="caption" tone="muted">
          {t('errors.member_limit')}
        </Text>
      )}
    </Screen>
  );
}
