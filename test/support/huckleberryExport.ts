import { getLocalDate, getLocalTime, MINUTE_MS } from '@aydede/core/time';
import { HUCKLEBERRY_HEADER } from '../../core/importing/__tests__/support';
import { createRandom } from '../../dev/seed/random';
import { TIME_ZONE } from './testServer';

const formatTime = (epochMs) =>
  `${getLocalDate(epochMs, TIME_ZONE)} ${getLocalTime(epochMs, TIME_ZONE)}`;

/** Generates a Huckleberry export, newest first: a sleep, bottle, diaper and breast feed in turn. */
export function generateHuckleberryExport({ rowCount, endMs, intervalMinutes = 90, seed = 1 }) {
  const getRandom = createRandom(seed);
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const startMs = endMs - (index + 1) * intervalMinutes * MINUTE_MS;
    const start = formatTime(startMs);
    const getEnd = (minutes) => formatTime(startMs + minutes * MINUTE_MS);
    const cells = [
      ['Sleep', start, getEnd(getRandom(0.5, 1) * intervalMinutes), '', '', 'On own in bed', ''],
      ['Feed', start, '', '', 'Formula', 'Bottle', `${getRandom(2, 6).toFixed(1)}oz`],
      ['Diaper', start, '', 'yellow', '', '', 'Both, pee:medium poo:small'],
      ['Feed', start, getEnd(12), '00:12', '00:05R', 'Breast', '00:07L'],
    ][index % 4];
    return [...cells, ''].map((cell) => cell && `"${cell}"`).join(',');
  });
  return [HUCKLEBERRY_HEADER, ...rows].join('\n');
}
