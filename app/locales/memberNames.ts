import type { Baby } from '@aydede/core/babies';
import { i18n } from './i18n';

/** Records keep only `authorId`, so a carer who left or deleted their account has no name. */
export function formatMemberName(baby: Baby, userId: string): string {
  const member = baby.members.find((candidate) => candidate.userId === userId);
  if (!member) return i18n.t('formerCarer', { ns: 'sharing' });
  return member.displayName || i18n.t(`roles.${member.role}`, { ns: 'sharing' });
}
