import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimeInputProps } from '@/platform/base/types';
import { getServices } from '@/platform/services';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

interface DateTimeSheetProps extends DateTimeInputProps {
  onClose(): void;
  /** Adds a button that removes the value. */
  onClear?(): void;
}

/** The platform's date or time picker in a bottom sheet; `onChange` fires on Done. */
export function DateTimeSheet({
  mode,
  label,
  value,
  onChange,
  onClose,
  onClear,
}: DateTimeSheetProps) {
  const { t } = useTranslation();
  const { DateTimeInput } = getServices();
  const [draft, setDraft] = useState(value);

  function closeAfter(applyChoice: () => void) {
    applyChoice();
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimeInput mode={mode} label={t(mode)} value={draft} onChange={setDraft} />
      <Button label={t('done')} onPress={() => closeAfter(() => onChange(draft))} />
      {onClear && <Button variant="plain" label={t('clear')} onPress={() => closeAfter(onClear)} />}
    </Sheet>
  );
}
