import { createPastDateSchema } from '@aydede/core/healthForms';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText, Sheet, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { getValidationMessage } from '@/locales/errorMessages';
import { getServices } from '@/platform/services';
import { useBaby } from '@/stores/babies';

interface PastDateSheetProps {
  title: string;
  dateLabel: string;
  /** The recorded date; with one, the sheet also offers to remove it. */
  value: string | null;
  /** Where the picker starts while `value` is null. Defaults to today. */
  suggestedDate?: string;
  onChange(date: string | null): void;
  onClose(): void;
}

/** Records the date, from birth to today, of a vaccine, a tooth or a milestone. */
export function PastDateSheet({
  title,
  dateLabel,
  value,
  suggestedDate,
  onChange,
  onClose,
  children,
}: PropsWithChildren<PastDateSheetProps>) {
  const { t } = useTranslation(['health', 'common']);
  const { DateTimeInput } = getServices();
  const { birthDate, timeZone } = useBaby();
  const today = useToday(timeZone);
  const [date, setDate] = useState(value ?? suggestedDate ?? today);
  const issue = createPastDateSchema(birthDate, today).safeParse(date).error?.issues[0];

  function submitDate(nextDate: string | null) {
    onClose();
    onChange(nextDate);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Text variant="strong">{dateLabel}</Text>
      <DateTimeInput mode="date" label={dateLabel} value={date} onChange={setDate} />
      <ErrorText message={issue && getValidationMessage(issue)} />
      <Button
        label={t('common:save')}
        isDisabled={issue !== undefined}
        onPress={() => submitDate(date)}
      />
      {value !== null && (
        <Button variant="plain" label={t('unmark')} onPress={() => submitDate(null)} />
      )}
    </Sheet>
  );
}
