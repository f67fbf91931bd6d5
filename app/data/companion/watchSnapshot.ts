import { toWatchStatus, type WatchSnapshot } from '@aydede/core/watch';
import { getLanguage, i18n } from '@/locales/i18n';
import type { CompanionState } from './companionState';

export function createWatchSnapshot({
  createdAtMs,
  acknowledgedIds,
  selectedBaby,
}: CompanionState): WatchSnapshot {
  return {
    createdAtMs,
    acknowledgedIds,
    language: getLanguage(),
    labels: i18n.t('labels', { ns: 'companion', returnObjects: true }),
    baby: selectedBaby && {
      id: selectedBaby.baby.id,
      userId: selectedBaby.userId,
      name: selectedBaby.baby.name,
      ...toWatchStatus(selectedBaby.status),
    },
  };
}
