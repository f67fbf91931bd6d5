import { getActiveMs } from '@aydede/core/care';
import { hasTimer } from '@aydede/core/records';
import { useTranslation } from 'react-i18next';
import { Button, Card, Field, Notice, Screen, SubmitButton, TextField } from '@/components/ui';
import { EVENT_APPEARANCE } from '@/constants/careEvents';
import { useEventEditor, type EventEditorProps } from '@/hooks/care/useEventEditor';
import { EventFields } from './EventFields';
import { EventCategoryChips, EventTypeTabs } from './EventTypePicker';
import { OverlapNotice } from './OverlapNotice';
import { TimerDigits } from './TimerDigits';

export function EventEditor(props: EventEditorProps) {
  const { t } = useTranslation(['care', 'common']);
  const { storedEvent } = props;
  const { form, previewEvent, changeType, saveEvent, deleteEvent } = useEventEditor(props);
  const { type } = previewEvent;
  return (
    <Screen
      title={t(
        `editor.${storedEvent ? 'editTitles' : 'addTitles'}.${EVENT_APPEARANCE[type].category}`,
      )}
    >
      <EventCategoryChips
        value={type}
        onChange={(nextType) => changeType(nextType, { isExplicit: false })}
      />
      <Card padding="none" className="gap-3 px-6 pb-6 pt-3">
        <EventTypeTabs
          value={type}
          onChange={(nextType) => changeType(nextType, { isExplicit: true })}
        />
        {storedEvent?.needsReview === true && <Notice message={t('editor.needsReview')} />}
        {hasTimer(previewEvent) && (
          <TimerDigits getDurationMs={(nowMs) => getActiveMs(previewEvent, nowMs)} />
        )}
        <EventFields form={form} type={type} />
        <Field form={form} name="note">
          {(field) => (
            <TextField
              {...field}
              multiline
              isLabelHidden
              label={t('common:note')}
              placeholder={t('common:addNote')}
            />
          )}
        </Field>
        {hasTimer(previewEvent) && <OverlapNotice event={previewEvent} />}
        <SubmitButton form={form} onSubmit={saveEvent} />
        {storedEvent && <Button variant="plain" label={t('common:delete')} onPress={deleteEvent} />}
      </Card>
    </Screen>
  );
}
