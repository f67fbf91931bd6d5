import { renderApp } from '@aydede/test/app/renderApp';
import { beforeEach, expect, it, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { listenForCompanionCommands, publishCompanionState } from '@/data/companion/bridge';
import { createTimerNotifier } from '../timerNotifier';

const mockPresentedRequests = new Map();

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  registerTaskAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: async (request) =>
    mockPresentedRequests.set(request.identifier, request),
  dismissNotificationAsync: async (identifier) => mockPresentedRequests.delete(identifier),
  getPresentedNotificationsAsync: async () =>
    Array.from(mockPresentedRequests.values(), (request) => ({ request })),
}));

const NAP = { id: 'nap', type: 'sleep_nap', startAt: '2026-06-15T13:00:00+03:00' };

let backend;

beforeEach(async () => {
  const app = await renderApp({
    changes: [{ kind: 'careEvent', record: NAP }],
    services: { companions: [createTimerNotifier()] },
  });
  backend = app.backend;
  listenForCompanionCommands(app.services);
  await act(publishCompanionState);
});

const getRequest = () => mockPresentedRequests.get('timer:baby-1');
const countDiapers = () => backend.listRecords().filter(({ type }) => type === 'diaper').length;

function deliverToListener(actionIdentifier, request = getRequest()) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return act(() => listener({ actionIdentifier, notification: { request } }));
}

function deliverToTask(actionIdentifier, { identifier, content } = getRequest()) {
  const [, runTask] = defineTask.mock.lastCall;
  const request = { identifier, content: { dataString: JSON.stringify(content.data) } };
  return act(() => runTask({ data: { actionIdentifier, notification: { request } } }));
}

it('names the baby and the start of the running timer', () => {
  expect(getRequest().content).toMatchObject({ title: 'Defne', body: 'Nap · since 13:00' });
});

it('offers stop, feed and diaper buttons', () => {
  const [, actions] = Notifications.setNotificationCategoryAsync.mock.lastCall;
  const titles = actions.map(({ buttonTitle }) => buttonTitle);
  expect(titles).toEqual(['Stop sleep', 'Start feed', 'Wet diaper']);
});

it('ends the timer and its notification from the background task', async () => {
  await deliverToTask('stopSleep');
  expect(backend.listRecords()).toMatchObject([{ id: 'nap', endAt: expect.any(String) }]);
  expect(getRequest()).toBeUndefined();
});

it("keeps a co-carer's earlier stop that the suspended app had not fetched", async () => {
  const endAt = '2026-06-15T10:30:00.000Z';
  jest.setSystemTime(Date.now() + 60_000);
  const record = { ...NAP, endAt, updatedAt: new Date().toISOString() };
  const changes = [{ kind: 'careEvent', record }];
  backend.routes['POST /sync']({ babyId: 'baby-1', cursor: 0, changes });
  jest.setSystemTime(Date.now() + 60_000);
  await deliverToTask('stopSleep');
  expect(backend.listRecords()).toMatchObject([{ id: 'nap', endAt }]);
});

it('logs one diaper when a tap reaches both the task and the listener', async () => {
  const request = getRequest();
  await deliverToTask('logDiaper', request);
  await deliverToListener('logDiaper', request);
  expect(countDiapers()).toBe(1);
});

it('logs a second diaper from the updated notification', async () => {
  await deliverToListener('logDiaper');
  await deliverToListener('logDiaper');
  expect(countDiapers()).toBe(2);
});

it('does not present a dismissed notification again while it is unchanged', async () => {
  mockPresentedRequests.clear();
  await act(publishCompanionState);
  expect(getRequest()).toBeUndefined();
});
