import { getLocalDate, getLocalTime, toEpochMs, toInstant } from '@aydede/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@/locales/format';
import { getServices } from '@/platform/services';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { DayStepper } from './DayStepper';
import { ValueRow } from './ValueRow';

interface InstantRowProps {
  label: string;
  /** An ISO 8601 instant, shown and picked as wall-clock time in `timeZone`. */
  value: string | null;
  timeZone: string;
  onChange(instant: string): void;
  /** Chooses the date for a changed time, until the user sets the date explicitly. */
  inferDate?(time: string): string;
  placeholder?: string;
  error?: string;
}

function InstantSheet({
  label,
  value,
  timeZone,
  onChange,
  inferDate,
  onClose,
}: InstantRowProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { DateTimeInput } = getServices();
  const [openedAtMs] = useState(() => Date.now());
  const initialMs = value ? Date.parse(value) : openedAtMs;
  const initialDate = getLocalDate(initialMs, timeZone);
  const initialTime = getLocalTime(initialMs, timeZone);
  const [time, setTime] = useState(initialTime);
  const [pickedDate, setPickedDate] = useState<string>();
  const date = pickedDate ?? (inferDate && time !== initialTime ? inferDate(time) : initialDate);

  function handleDone() {
    // An unchanged value keeps its seconds, and its offset inside a repeated hour.
    const isUnchanged = date === initialDate && time === initialTime;
    onChange(toInstant(isUnchanged ? initialMs : toEpochMs(date, time, timeZone)));
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <DayStepper
        value={date}
        today={getLocalDate(openedAtMs, timeZone)}
        onChange={setPickedDate}
      />
      <DateTimeInput mode="time" label={t('time')} value={time} onChange={setTime} />
      <Button label={t('done')} onPress={handleDone} />
    </Sheet>
  );
}

export function InstantRow(props: InstantRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label, value, timeZone, placeholder = t('choose'), error } = props;
  return (
    <>
      <ValueRow
        label={label}
        value={value ? formatDateTime(value, timeZone) : placeholder}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InstantSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
