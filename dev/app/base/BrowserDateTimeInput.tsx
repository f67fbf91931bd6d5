import type { DateTimeInputProps } from '@/platform/base/types';

export function BrowserDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={mode === 'date' ? '2000-01-01' : undefined}
      max={mode === 'date' ? '2099-12-31' : undefined}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      className="rounded-card border border-solid border-outline bg-transparent p-4 text-center font-mono text-2xl text-white"
    />
  );
}
