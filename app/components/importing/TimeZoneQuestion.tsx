import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SelectRow } from '@/components/ui';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';
import { useOptionalBaby } from '@/stores/babies';

/** Offered after the baby's and the phone's own zones, for families that have moved. */
const COMMON_TIME_ZONES = [
  'Europe/Istanbul',
  'Europe/London',
  'Europe/Berlin',
  'Europe/Athens',
  'Europe/Moscow',
  'Asia/Tehran',
  'Asia/Baku',
  'Asia/Dubai',
  'Asia/Tashkent',
  'Asia/Kolkata',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Australia/Sydney',
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'UTC',
];

export function TimeZoneQuestion({ onAnswer }: { onAnswer(timeZone: string): void }) {
  const { t } = useTranslation(['importing', 'babies']);
  const defaultTimeZone = useOptionalBaby()?.timeZone ?? getDeviceTimeZone();
  const [timeZone, setTimeZone] = useState(defaultTimeZone);
  const options = Array.from(
    new Set([defaultTimeZone, getDeviceTimeZone(), ...COMMON_TIME_ZONES]),
    (value) => ({ value, label: value.replace(/.*\//, '').replaceAll('_', ' ') }),
  );
  return (
    <>
      <SelectRow
        label={t('babies:timeZone')}
        options={options}
        value={timeZone}
        onChange={setTimeZone}
      />
      <Button label={t('continue')} onPress={() => onAnswer(timeZone)} />
    </>
  );
}
