import type { Post } from '@aydede/core/community';
import { useTranslation } from 'react-i18next';
import { MenuButton, type MenuItem } from '@/components/social/MenuButton';
import { useRemoteAction } from '@/hooks/social/useRemoteAction';
import { useSafetyMenuItems } from '@/hooks/social/useSafetyMenuItems';

/** `onRemoved` is called once the post is deleted or its author blocked. */
export function PostMenu({ post, onRemoved }: { post: Post; onRemoved?(): void }) {
  const { t } = useTranslation(['community', 'common']);
  const { runAction } = useRemoteAction();
  const { reportItems, blockItem } = useSafetyMenuItems({
    kind: 'posts',
    id: post.id,
    user: post.author,
    onBlocked: onRemoved,
  });
  const postType = post.id === post.threadId ? 'thread' : 'reply';
  const deleteItem: MenuItem = {
    icon: 'trash-outline',
    label: t('common:delete'),
    onPress: () =>
      runAction(
        (api) => api.delete(`/posts/${post.id}`).then(() => onRemoved?.()),
        t(`${postType}.deletion`, { returnObjects: true }),
      ),
  };
  return (
    <MenuButton
      label={t(`${postType}.options`)}
      items={post.isOwn ? [deleteItem] : [...reportItems, blockItem]}
    />
  );
}
