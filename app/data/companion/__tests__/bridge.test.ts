import { renderApp, SESSION } from '@aydede/test/app/renderApp';
import { watchSnapshotSchema } from '@aydede/core/watch';
import { afterEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { endSession } from '@/data/auth/session';
import { setLanguage } from '@/locales/i18n';
import { listenForCompanionCommands } from '../bridge';
import { readNextSleep } from '../nextSleep';
import { createWatchSnapshot } from '../watchSnapshot';
import { createActivityProps, createWidgetTimeline } from '../widgetProps';

const NAP = { id: 'nap', type: 'sleep_nap', startAt: '2026-06-15T12:00:00+03:00' };
const ENDED_NAP = { ...NAP, endAt: '2026-06-15T13:30:00+03:00' };

afterEach(() => act(() => setLanguage('en')));

async function renderWithCompanion(...records) {
  const app = await renderApp({
    changes: records.map((record) => ({ kind: 'careEvent', record })),
  });
  const [companion] = app.services.companions;
  listenForCompanionCommands(app.services);
  async function waitForPublishedState() {
    await act(() => jest.advanceTimersByTimeAsync(2000));
    return companion.publishedStates.at(-1);
  }
  function sendDiaperCommand() {
    const sender = { userId: SESSION.user.id, babyId: app.baby.id };
    const command = { ...sender, id: 'tap', type: 'logDiaper', diaper: 'wet', atMs: Date.now() };
    return act(() => companion.sendBatch({ commands: [command] }));
  }
  return { backend: app.backend, waitForPublishedState, sendDiaperCommand };
}

it('publishes a timer that is started on Home', async () => {
  const { waitForPublishedState } = await renderWithCompanion();
  expect(createActivityProps(await waitForPublishedState())).toBeNull();
  fireEvent.press(screen.getByTestId('quick-sleep'));
  const { timers } = createActivityProps(await waitForPublishedState());
  expect(timers).toMatchObject([{ babyName: 'Defne', label: 'Nap', value: expect.any(Number) }]);
});

it('publishes a state without a baby after sign-out', async () => {
  const { waitForPublishedState } = await renderWithCompanion(NAP);
  await waitForPublishedState();
  await act(() => endSession('signedOut'));
  expect((await waitForPublishedState()).babies).toEqual([]);
});

it("labels the watch in the user's language", async () => {
  const { waitForPublishedState } = await renderWithCompanion(NAP);
  await act(() => setLanguage('tr'));
  const snapshot = watchSnapshotSchema.parse(createWatchSnapshot(await waitForPublishedState()));
  expect(snapshot).toMatchObject({ language: 'tr', labels: { stopSleep: 'Uykuyu bitir' } });
});

it('syncs a command before it replies', async () => {
  const { backend, sendDiaperCommand } = await renderWithCompanion();
  await sendDiaperCommand();
  expect(backend.listRecords()).toMatchObject([{ id: 'tap' }]);
});

it('acknowledges a command while the server is unreachable', async () => {
  const { backend, sendDiaperCommand } = await renderWithCompanion();
  backend.isOnline = false;
  expect((await sendDiaperCommand()).acknowledgedIds).toEqual(['tap']);
});

it('shows the next nap on the widget until it expires, then the waking, then neither', async () => {
  const { waitForPublishedState } = await renderWithCompanion(ENDED_NAP);
  const state = await waitForPublishedState();
  const timeline = createWidgetTimeline(state, await readNextSleep(state));
  const labels = timeline.map(({ props }) => props.readout?.label);
  expect(labels).toEqual(['Next nap around', 'Awake since', undefined]);
});

it('shows the running timer on the widget', async () => {
  const { waitForPublishedState } = await renderWithCompanion(NAP);
  const [{ props }] = createWidgetTimeline(await waitForPublishedState(), null);
  expect(props.readout).toMatchObject({ label: 'Nap', value: Date.parse(NAP.startAt) });
});
