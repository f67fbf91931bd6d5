export const safety = {
  call: { '112': 'Call 112', '114': 'Call 114', '183': 'Call ALO 183' },
  callFailed: "This device couldn't start the call. Dial {{phoneNumber}} from any phone.",
};
