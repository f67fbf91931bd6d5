import { createEventDraft } from '@aydede/core/care';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EventEditor } from '@/components/care/EventEditor';
import { EmptyState, QueryFallback, Screen } from '@/components/ui';
import { createId } from '@/data/ids';
import type { EventEditorProps } from '@/hooks/care/useEventEditor';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';

export function LogEditorScreen({ route }: ScreenProps<'LogEditor'>) {
  const { t } = useTranslation('care');
  const { reader } = useAccount();
  const { id: babyId, timeZone } = useBaby();
  const { eventId, type, date } = route.params;

  async function loadEditorProps(): Promise<EventEditorProps | null> {
    if (eventId) {
      const storedEvent = await reader.getRecord(babyId, 'careEvent', eventId);
      return storedEvent && { initialEvent: storedEvent, storedEvent };
    }
    const options = { id: createId(), type, date, nowMs: Date.now(), timeZone };
    return { initialEvent: createEventDraft(await reader.listLatestEvents(babyId), options) };
  }

  const query = useQuery({
    queryKey: ['logEditor', route.key, route.params],
    queryFn: loadEditorProps,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (query.data) return <EventEditor key={query.data.initialEvent.id} {...query.data} />;
  return (
    <Screen>
      {query.isSuccess ? (
        <EmptyState icon="trash" message={t('editor.missing')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
