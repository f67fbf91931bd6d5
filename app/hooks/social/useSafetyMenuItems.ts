import { REPORT_REASONS, type ContentKind } from '@aydede/core/moderation';
import type { PublicUser } from '@aydede/core/social';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/social/MenuButton';
import { formatUserName } from '@/locales/socialText';
import { showToast } from '@/stores/toast';
import { useRemoteAction } from './useRemoteAction';

interface SafetyMenuOptions {
  kind: ContentKind;
  id: string;
  /** Null for an anonymous post, whose author is blocked through the post. */
  user: PublicUser | null;
  onBlocked?(): void;
}

/** The menu items that report a post or a listing, and the one that blocks `user`. */
export function useSafetyMenuItems({ kind, id, user, onBlocked }: SafetyMenuOptions) {
  const { t } = useTranslation('community');
  const { runAction } = useRemoteAction();

  const reportItems = REPORT_REASONS.map((reason): MenuItem => ({
    icon: 'flag-outline',
    label: t('report.action', { reason: t(`report.reasons.${reason}`) }),
    onPress: () =>
      runAction(async (api) => {
        await api.post(`/${kind}/${id}/report`, { reason });
        showToast({ message: t('report.sent') });
      }),
  }));

  const blockConfirmation = {
    title: t('block.title', { name: formatUserName(user) }),
    message: t(user ? 'block.message' : 'block.anonymousMessage'),
    confirmLabel: t('block.confirm'),
  };
  const blockPath = user ? `/users/${user.id}/block` : `/posts/${id}/block`;
  const blockItem: MenuItem = {
    icon: 'ban-outline',
    label: t('block.action'),
    onPress: () =>
      runAction((api) => api.post(blockPath, {}).then(() => onBlocked?.()), blockConfirmation),
  };

  return { reportItems, blockItem };
}
