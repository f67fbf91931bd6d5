import { workerData } from 'piscina';
import { composeFromLog, type BriefingTask } from './briefing/composeFromLog';
import { Keyring } from './crypto/keyring';
import { createPool } from './database/pool';
import type { Settings } from './settings';

// The entry of the threads that `createThreadedComposer` starts.

const settings = workerData as Settings;
const keyring = new Keyring(settings.SECRET_KEY);
const pool = createPool(settings.DATABASE_URL);

export default function runTask(task: BriefingTask) {
  return composeFromLog({ pool, keyring }, task);
}
