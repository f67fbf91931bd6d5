import { renderApp, SESSION } from '@aydede/test/app/renderApp';
import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { endSession, startSession } from '@/data/auth/session';
import { showToast } from '@/stores/toast';

const pressTile = (name) => fireEvent.press(screen.getByTestId(`quick-${name}`));

const flushPendingWork = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** Moves the clock without running timers, as a suspended app experiences it. */
const skipMinutes = (minutes) => jest.setSystemTime(Date.now() + minutes * 60_000);

it('logs a wet diaper with one tap and a haptic', async () => {
  const { backend } = await renderApp();
  impactAsync.mockClear();
  pressTile('diaper');
  await screen.findByText('Wet diaper');
  await flushPendingWork();
  expect(backend.listRecords()).toMatchObject([{ type: 'diaper', diaper: 'wet' }]);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

it('logs a double tap once', async () => {
  const { backend } = await renderApp();
  pressTile('diaper');
  pressTile('diaper');
  await screen.findByText('Wet diaper');
  await flushPendingWork();
  expect(backend.listRecords()).toHaveLength(1);
});

it('does not stop a sleep with the second tap of a double tap', async () => {
  const { backend } = await renderApp();
  pressTile('sleep');
  await screen.findByText('Stop nap');
  pressTile('sleep');
  await flushPendingWork();
  expect(backend.listRecords().map(({ endAt }) => endAt)).toEqual([undefined]);
});

it.each([
  ['17:59', 'Start nap', 'Start night sleep'],
  ['05:59', 'Start night sleep', 'Start nap'],
])('changes the sleep label on screen after %s', async (time, labelBefore, labelAfter) => {
  await renderApp({ now: `2026-06-15T${time}:00+03:00` });
  expect(screen.getByText(labelBefore)).toBeTruthy();
  skipMinutes(1);
  expect(await screen.findByText(labelAfter)).toBeTruthy();
});

it('counts the time during which the app was suspended', async () => {
  await renderApp();
  pressTile('feed');
  await screen.findByText('Stop feed');
  skipMinutes(12);
  expect(await screen.findByText('0:12:00')).toBeTruthy();
});

it('keeps an unsent running feed across an expired session', async () => {
  const { backend } = await renderApp();
  backend.isOnline = false;
  pressTile('feed');
  await screen.findByText('Stop feed');
  await act(() => endSession('expired'));
  skipMinutes(20);
  await act(() => startSession(SESSION));
  await screen.findByText('0:20:00');
  expect(screen.getByRole('radio', { name: 'Left', checked: true })).toBeTruthy();
});

it('counts the time since a feed from its start, and names its last side', async () => {
  const getInstant = (time) => `2026-06-15T${time}:00+03:00`;
  const segments = [
    { side: 'L', startAt: getInstant('16:00'), endAt: getInstant('16:20') },
    { side: 'R', startAt: getInstant('16:20'), endAt: getInstant('16:30') },
  ];
  const record = {
    id: 'feed',
    type: 'breast',
    side: 'both',
    segments,
    startAt: getInstant('16:00'),
    endAt: getInstant('16:30'),
  };
  await renderApp({ now: getInstant('16:30'), changes: [{ kind: 'careEvent', record }] });
  expect(screen.getByLabelText('Breast milk, 30 min ago, ended on right')).toBeTruthy();
});

it('asks for the end of a sleep that has been open for over 16 hours', async () => {
  const record = { id: 'sleep', type: 'sleep_night', startAt: '2026-06-14T21:00:00+03:00' };
  await renderApp({ now: '2026-06-15T12:59:00+03:00', changes: [{ kind: 'careEvent', record }] });
  expect(screen.queryByText('Set the end time')).toBeNull();
  skipMinutes(2);
  expect(await screen.findByText('Set the end time')).toBeTruthy();
});

it('retries a pending record until the backend responds', async () => {
  const { backend } = await renderApp();
  backend.isOnline = false;
  pressTile('diaper');
  await screen.findByText('1 pending');
  backend.isOnline = true;
  await waitForElementToBeRemoved(() => screen.queryByText('1 pending'));
  expect(backend.listRecords()).toHaveLength(1);
});

it('shows a failed local write instead of the record', async () => {
  const { database } = await renderApp();
  jest.spyOn(database, 'runAsync').mockRejectedValue(new Error('database or disk is full'));
  pressTile('diaper');
  await screen.findByText(/^Not saved/);
  await flushPendingWork();
  expect(screen.queryByText('Wet diaper')).toBeNull();
});

it('shows a record that the server rejected, with the reason', async () => {
  const { backend } = await renderApp();
  const handleSync = backend.routes['POST /sync'];
  backend.routes['POST /sync'] = (request) => ({
    ...handleSync({ ...request, changes: [] }),
    rejected: request.changes.map(({ kind, record }) => ({
      kind,
      id: record.id,
      reason: 'diaper: invalid',
    })),
  });
  pressTile('diaper');
  expect(await screen.findByText(/refused it: diaper: invalid/)).toBeTruthy();
});

it.each([
  ['dismisses a confirmation', false, 0],
  ['keeps an error', true, 1],
])('%s when another screen opens', async (_description, isError, expectedCount) => {
  await renderApp();
  act(() => showToast({ message: 'A toast', isError }));
  fireEvent.press(await screen.findByText('See all records'));
  await flushPendingWork();
  expect(screen.queryAllByText('A toast')).toHaveLength(expectedCount);
});
