import { hasTimer, isRunning, type CareEvent } from '../records';
import { joinNotes } from './sleepMerge';
import { getDerivedUpdatedAt } from './timestamps';

/**
 * Handles a `winner` that was written without knowing that `loser` had ended the timer. Returns the
 * version to store instead, or undefined if `winner` stands.
 */
export function preserveStop(winner: CareEvent, loser: CareEvent): CareEvent | undefined {
  if (!loser.endAt || !hasTimer(loser)) return undefined;
  const updatedAt = getDerivedUpdatedAt(winner, loser);
  if (winner.isEndedByTap && winner.endAt && winner.endAt > loser.endAt) {
    return { ...loser, note: joinNotes(loser.note, winner.note), updatedAt };
  }
  if (!isRunning(winner)) return undefined;
  return {
    ...winner,
    ...(loser.segments && { side: loser.side, segments: loser.segments }),
    ...(loser.needsReview && { needsReview: true }),
    startAt: winner.startAt <= loser.endAt ? winner.startAt : loser.startAt,
    endAt: loser.endAt,
    updatedAt,
  };
}
