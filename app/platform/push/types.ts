export type PushServices = Record<never, never>;
