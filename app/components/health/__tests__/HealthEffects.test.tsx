import { renderApp } from '@aydede/test/app/renderApp';
import { createFakePushServices } from '@aydede/test/fakes/services/push';
import { afterEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { endSession } from '@/data/auth/session';
import { navigationRef } from '@/navigation/navigationRef';
import { useBabiesStore } from '@/stores/babies';
import { setReminderPreference } from '@/stores/notifications';
import { useSessionStore } from '@/stores/session';

const DOSE_AT = '2026-06-15T06:00:00.000Z';
const VITAMIN = {
  id: 'vitamin',
  name: 'Vitamin D',
  dose: '3 drops',
  times: ['09:00'],
  startDate: '2026-06-15',
  endDate: '2026-06-15',
};

const advanceTimers = (durationMs = 3000) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderWithReminders({ permission = 'granted', changes = [] } = {}) {
  const { push } = createFakePushServices({ permission });
  const app = await renderApp({
    now: '2026-06-15T08:59:00+03:00',
    changes: [{ kind: 'medication', record: VITAMIN }, ...changes],
    services: { push, openSystemSettings: jest.fn(async () => undefined) },
  });
  await advanceTimers();
  const listReminders = (kind) =>
    [...push.notifications.values()].filter(({ id }) => id.startsWith(`reminder:${kind}`));
  return { ...app, push, listReminders };
}

async function syncAccount() {
  await act(() => useSessionStore.getState().account.sync.requestFullSync());
  await advanceTimers();
}

async function saveOnOtherPhone({ backend, baby }, kind, record) {
  const changes = [{ kind, record: { ...record, updatedAt: new Date().toISOString() } }];
  backend.routes['POST /sync']({ babyId: baby.id, cursor: 0, changes });
  await syncAccount();
}

async function replaceBabies({ backend }, babies) {
  backend.routes['GET /babies'] = () => ({ babies });
  await syncAccount();
}

afterEach(() => AsyncStorage.clear());

it('schedules a medicine reminder at start', async () => {
  const { listReminders } = await renderWithReminders();
  expect(listReminders('medicine')).toMatchObject([
    { at: DOSE_AT, text: { title: 'Medicine time for Defne' } },
  ]);
});

it('does not request permission at start', async () => {
  const { push } = await renderWithReminders({ permission: 'undetermined' });
  expect(push.permission).toBe('undetermined');
});

it('moves the reminder when the other phone edits the time', async () => {
  const app = await renderWithReminders();
  await saveOnOtherPhone(app, 'medication', { ...VITAMIN, times: ['12:00'] });
  expect(app.listReminders('medicine')).toMatchObject([{ at: '2026-06-15T09:00:00.000Z' }]);
});

it('reschedules only the reminder whose text changed', async () => {
  const app = await renderWithReminders();
  const scheduleSpy = jest.spyOn(app.push, 'schedule');
  await saveOnOtherPhone(app, 'medication', { ...VITAMIN, dose: '4 drops' });
  expect(scheduleSpy.mock.calls.map(([, , text]) => text.body)).toEqual([
    expect.stringContaining('4 drops'),
  ]);
});

it('cancels the reminder when the other phone records the dose', async () => {
  const app = await renderWithReminders();
  await saveOnOtherPhone(app, 'dose', {
    id: 'dose',
    name: 'Vitamin D',
    medicationId: 'vitamin',
    at: DOSE_AT,
    scheduledAt: DOSE_AT,
  });
  expect(app.listReminders('medicine')).toEqual([]);
});

it('cancels the reminders of a kind that is switched off', async () => {
  const { listReminders } = await renderWithReminders();
  await act(() => setReminderPreference('medicine', false));
  await advanceTimers();
  expect(listReminders('medicine')).toEqual([]);
});

it('schedules the next nap once that kind is switched on', async () => {
  const record = {
    id: 'night',
    type: 'sleep_night',
    startAt: '2026-06-14T18:00:00Z',
    endAt: '2026-06-15T05:00:00Z',
  };
  const { listReminders } = await renderWithReminders({ changes: [{ kind: 'careEvent', record }] });
  await act(() => setReminderPreference('nap', true));
  await advanceTimers();
  expect(listReminders('nap')).toHaveLength(1);
});

it('cancels the reminders of a baby that is no longer shared', async () => {
  const app = await renderWithReminders();
  await replaceBabies(app, []);
  expect(app.push.notifications.size).toBe(0);
});

it('cancels reminders, and no other notification, at sign-out', async () => {
  const { push } = await renderWithReminders();
  await push.schedule('timer:sleep', DOSE_AT, { title: 'Nap', body: '' });
  await act(() => endSession('signedOut'));
  await advanceTimers();
  expect([...push.notifications.keys()]).toEqual(['timer:sleep']);
});

it('keeps reminders when the app unmounts while signed in', async () => {
  const { listReminders } = await renderWithReminders();
  screen.unmount();
  await advanceTimers();
  expect(listReminders('medicine')).toHaveLength(1);
});

it('shows a reminder in the app when permission is denied', async () => {
  await renderWithReminders({ permission: 'denied' });
  await advanceTimers(58_000);
  expect(screen.getByText('Medicine time for Defne')).toBeTruthy();
});

it('offers the system settings when permission is denied', async () => {
  const { services } = await renderWithReminders({ permission: 'denied' });
  await advanceTimers(60_000);
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['vaccine', 'Vaccines'],
  ['briefing', 'Briefing'],
])("opens a sibling's %s notification on %s for that sibling", async (kind, expectedRoute) => {
  const app = await renderWithReminders();
  await replaceBabies(app, [app.baby, { ...app.baby, id: 'baby-2', name: 'Ali' }]);
  const { id } = app.listReminders(kind).find(({ text }) => text.title.includes('Ali'));
  await act(async () => app.push.emitTap(id));
  await advanceTimers();
  expect([navigationRef.getCurrentRoute().name, useBabiesStore.getState().selectedBabyId]).toEqual([
    expectedRoute,
    'baby-2',
  ]);
});
