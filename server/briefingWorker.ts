import { workerData } from 'piscina';
import { requireMember } from './babies/access';
import { composeFromLog, type BriefingTask } from './briefing/composeFromLog';
import { Keyring } from './crypto/keyring';
import { createPool } from './database/pool';
import type { Settings } from './settings';

// The entry of the threads that `createThreadedComposer` starts.

const settings = workerData as Settings;
const keyring = new Keyring(settings.SECRET_KEY);
const pool = createPool(settings.DATABASE_URL);

export default async function runTask({ babyId, ownerId, language, nowMs }: BriefingTask) {
  const access = await requireMember({ pool, keyring }, ownerId, babyId);
  return composeFromLog({ pool, getNowMs: () => nowMs }, access, language);
}
