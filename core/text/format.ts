import { MINUTE_MS } from '../time';
import type { Language } from './language';

const DURATION_UNITS = { en: { hour: 'h', minute: 'min' }, tr: { hour: 'sa', minute: 'dk' } };

export function formatDecimal(value: number, language: Language, maxFractionDigits = 1): string {
  const text = String(Number(value.toFixed(maxFractionDigits)));
  return language === 'tr' ? text.replace('.', ',') : text;
}

export function formatHoursAndMinutes(durationMs: number, language: Language): string {
  const totalMinutes = Math.floor(durationMs / MINUTE_MS);
  const hours = `${Math.floor(totalMinutes / 60)} ${DURATION_UNITS[language].hour}`;
  const minutes = `${totalMinutes % 60} ${DURATION_UNITS[language].minute}`;
  if (totalMinutes < 60) return minutes;
  return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
}
