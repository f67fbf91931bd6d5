import type { Language } from '../text';
import type { FactSignal } from './types';

interface Comparison {
  recent: number;
  /** Null when too few earlier days are logged. */
  usual: number | null;
  /** The smallest difference that counts as a change. */
  minChange: number;
  signals: { lower?: FactSignal; higher?: FactSignal };
}

export function getChangeSignal({
  recent,
  usual,
  minChange,
  signals,
}: Comparison): FactSignal | undefined {
  if (usual === null || Math.abs(recent - usual) < minChange) return undefined;
  return recent < usual ? signals.lower : signals.higher;
}

/** Formats `recent`, followed by `usual` in parentheses when it is known. */
export function formatWithUsual(
  { recent, usual }: Pick<Comparison, 'recent' | 'usual'>,
  formatValue: (value: number, language: Language) => string,
  language: Language,
): string {
  const recentText = formatValue(recent, language);
  if (usual === null) return recentText;
  return `${recentText} (${{ en: 'usually', tr: 'genelde' }[language]} ${formatValue(usual, language)})`;
}
