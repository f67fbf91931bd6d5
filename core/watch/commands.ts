import {
  applyCareCommand,
  findOverlappingEvent,
  stopTimer,
  type CareCommand,
  type CareEventDraft,
} from '../care';
import { isRunning, isSleep, type CareEvent } from '../records';
import { SAME_SLEEP_WINDOW_MS } from '../sync';
import { toInstant } from '../time';
import type { WatchCommand } from './protocol';

type StopCommand = Extract<WatchCommand, { timer: unknown }>;

export interface CommandContext {
  /** The live events from a day before `getCommandTarget(command).startMs`, ordered by start. */
  events: readonly CareEvent[];
  /** Whether the log holds the command's target, either live or as a tombstone. */
  isTargetStored: boolean;
  timeZone: string;
}

/** Returns the id and start of the event that `command` creates or stops. */
export function getCommandTarget(command: WatchCommand): { id: string; startMs: number } {
  return 'timer' in command ? command.timer : { id: command.id, startMs: command.atMs };
}

/** Runs Home's rules on a log whose latest events are the last ones of `events`. */
function applyToEvents(command: CareCommand, events: CareEvent[], timeZone: string) {
  const lastSleep = events.filter(isSleep).at(-1) ?? null;
  const lastBreastFeed = events.filter(({ type }) => type === 'breast').at(-1) ?? null;
  return applyCareCommand(command, { lastSleep, lastBreastFeed }, timeZone);
}

/** Runs Home's rules on the log as it was at the time of the tap. */
function applyAtTapTime(command: CareCommand, { events, timeZone }: CommandContext) {
  const tappedAt = toInstant(command.atMs);
  const eventsAtTap = events
    .filter(({ startAt }) => startAt <= tappedAt)
    .map((event) => (event.endAt && event.endAt > tappedAt ? { ...event, endAt: null } : event));
  return applyToEvents(command, eventsAtTap, timeZone);
}

function haveCloseStarts(first: CareEventDraft, second: CareEventDraft): boolean {
  return Math.abs(Date.parse(first.startAt) - Date.parse(second.startAt)) <= SAME_SLEEP_WINDOW_MS;
}

function applyStart(command: CareCommand, context: CommandContext): CareEventDraft | null {
  const started = applyAtTapTime(command, context);
  const next = started && context.events.find(({ startAt }) => startAt > started.startAt);
  if (!started || !next) return started;
  // Another device timed the same sleep or feed. If not, the stop command stores this one whole.
  if (haveCloseStarts(started, next)) return null;
  return isSleep(started) ? { ...started, endAt: next.startAt, needsReview: true } : started;
}

/** Builds the whole event for a stop whose start stored nothing. */
function createStoppedEvent(command: StopCommand, context: CommandContext): CareEventDraft | null {
  const type = command.type === 'stopSleep' ? 'startSleep' : 'startFeed';
  const { id, startMs } = command.timer;
  const earlierEvents = context.events.filter(({ endAt }) => endAt && endAt <= toInstant(startMs));
  const started = applyToEvents({ type, id, atMs: startMs }, earlierEvents, context.timeZone);
  if (!started) return null;
  const stopped = stopTimer(started, command.atMs);
  const overlapping = findOverlappingEvent(stopped, context.events, command.atMs);
  if (!overlapping) return stopped;
  if (haveCloseStarts(stopped, overlapping)) return null;
  return isSleep(stopped) ? { ...stopped, needsReview: true } : stopped;
}

function applyStop(command: StopCommand, context: CommandContext): CareEventDraft | null {
  const tappedAt = toInstant(command.atMs);
  const target = context.events.find(({ id }) => id === command.timer.id);
  if (target && isRunning(target)) return applyToEvents(command, [target], context.timeZone);
  if (target?.needsReview && target.endAt && target.endAt > tappedAt) {
    // The stored end was inferred from the start of the next sleep; the tap is the actual end.
    return stopTimer({ ...target, endAt: null, needsReview: null }, command.atMs);
  }
  // A timer that started after the target had ended is a different sleep or feed.
  const latestStartAt = target?.endAt && target.endAt < tappedAt ? target.endAt : tappedAt;
  const running = context.events.filter(
    (event) => isRunning(event) && event.startAt <= latestStartAt,
  );
  if (running.length > 0) return applyToEvents(command, running, context.timeZone);
  return context.isTargetStored ? null : createStoppedEvent(command, context);
}

/** Returns the event to save for a `command` that may arrive late, or null if it is a no-op. */
export function applyWatchCommand(
  command: WatchCommand,
  context: CommandContext,
): CareEventDraft | null {
  const isSleepCommand = command.type === 'startSleep' || command.type === 'stopSleep';
  const events = context.events.filter((event) =>
    isSleepCommand ? isSleep(event) : event.type === 'breast',
  );
  if ('timer' in command) return applyStop(command, { ...context, events });
  if (context.isTargetStored) return null;
  if (command.type === 'logDiaper') return applyAtTapTime(command, context);
  return applyStart(command, { ...context, events });
}
