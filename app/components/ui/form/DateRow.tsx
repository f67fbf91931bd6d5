import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/locales/format';
import { DateTimeSheet } from './DateTimeSheet';
import { ValueRow } from './ValueRow';

interface DateRowProps {
  /** A `YYYY-MM-DD` date by default, or an `HH:mm` time. */
  mode?: 'date' | 'time';
  label: string;
  value: string | null | undefined;
  /** Where the picker starts while `value` is empty. */
  initialValue: string;
  onChange(value: string): void;
  /** Makes the value optional. */
  onClear?(): void;
  error?: string;
}

export function DateRow({
  mode = 'date',
  label,
  value,
  initialValue,
  onChange,
  onClear,
  error,
}: DateRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const displayValue = value && mode === 'date' ? formatDate(value, 'medium') : value;
  return (
    <>
      <ValueRow
        label={label}
        value={displayValue || t(onClear ? 'optional' : 'choose')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeSheet
          mode={mode}
          label={label}
          value={value || initialValue}
          onChange={onChange}
          onClear={onClear}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
