import { getRecordKey } from '@aydede/core/records';
import { toCareEvent } from '@aydede/core/sync';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Notice } from '@/components/ui';
import type { RejectedChange } from '@/data/sync/outbox';
import { discardRejectedChange } from '@/data/sync/syncBaby';
import { useRejectedChanges } from '@/hooks/useOutbox';
import { formatEventTitle } from '@/locales/careEventText';
import { formatDateTime } from '@/locales/format';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

/** The selected baby's records that the server refused, each with its reason. */
export function RejectedChanges() {
  const { t } = useTranslation(['care', 'common']);
  const navigation = useNavigation();
  const account = useAccount();
  const baby = useBaby();

  async function discardChange(change: RejectedChange) {
    await discardRejectedChange(account, change).catch(showErrorToast);
    await account.sync.requestBabySync(baby.id);
  }

  return useRejectedChanges()
    .filter(({ record }) => record.babyId === baby.id)
    .map((change) => {
      const event = toCareEvent(change);
      const title = event ? formatEventTitle(event) : t('sync.record');
      const time = formatDateTime(event?.startAt ?? change.record.updatedAt, baby.timeZone);
      return (
        <Notice
          key={getRecordKey(change.kind, change.record.id)}
          icon="warning-outline"
          message={t('sync.rejected', { title, time, reason: change.reason })}
        >
          <View className="flex-row flex-wrap gap-2">
            {event && (
              <Chip
                label={t('common:edit')}
                onPress={() => navigation.navigate('LogEditor', { eventId: event.id })}
              />
            )}
            <Chip label={t('sync.discard')} onPress={() => discardChange(change)} />
          </View>
        </Notice>
      );
    });
}
