import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';

function runCommand(fixturePath, ...options) {
  const path = `core/importing/__tests__/fixtures/${fixturePath}`;
  const commandArguments = ['run', '-s', 'read-export', '--', path, ...options];
  return spawnSync('npm', commandArguments, { encoding: 'utf8' });
}

it('prints the records with clock times read as UTC', () => {
  expect(JSON.parse(runCommand('baby-tracker/Ada_sleep.csv').stdout)).toMatchObject({
    format: 'baby-tracker',
    changes: [{ kind: 'careEvent', record: { startAt: '2026-03-14T19:40:00.000Z' } }, {}],
    skipped: [{ row: 4, code: 'unfinished' }],
  });
});

it('reads clock times in the given zone', () => {
  const { changes } = JSON.parse(runCommand('glow/sleep.csv', '--zone', 'Europe/Istanbul').stdout);
  expect(changes[0].record.startAt).toBe('2026-03-14T16:40:00.000Z');
});

it('exits with the question that the file leaves open', () => {
  const { status, stderr } = runCommand('baby-buddy/pumping.csv');
  expect(status).toBe(1);
  expect(stderr).toContain('What is the volume unit of "3.0"? Pass --volume-unit ml|oz');
});
