/** An in-memory PushGateway. `promptResult` is the user's answer to the permission prompt. */
export function createFakePushServices({
  permission = 'undetermined',
  promptResult = 'granted',
} = {}) {
  const notifications = new Map();
  const tapListeners = new Set();
  const push = {
    permission,
    notifications,
    emitTap: (id) => tapListeners.forEach((listener) => listener(id)),
    schedule: async (id, at, text) => void notifications.set(id, { id, at, text }),
    cancel: async (id) => void notifications.delete(id),
    async registerDevice() {
      if (push.permission === 'undetermined') push.permission = promptResult;
      return push.permission;
    },
    getPermission: async () => push.permission,
    listNotifications: async () => [...notifications.values()],
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
  return { push };
}
