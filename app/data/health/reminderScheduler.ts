import {
  getNextPlanChangeMs,
  planReminders,
  type Reminder,
  type ReminderPlan,
} from '@aydede/core/reminders';
import { HOUR_MS } from '@aydede/core/time';
import { AppState } from 'react-native';
import { formatReminder } from '@/locales/healthText';
import { i18n } from '@/locales/i18n';
import { useBabiesStore } from '@/stores/babies';
import {
  loadReminderPreferences,
  refreshNotificationPermission,
  useNotificationStore,
} from '@/stores/notifications';
import { showToast } from '@/stores/toast';
import type { Account } from '../account';
import { RetryingTask } from '../sync/retryingTask';
import { EMPTY_PLAN, reconcileNotifications } from './reconcileNotifications';
import { affectsReminders, loadReminderSource } from './reminderSources';

/** Keeps planning out of start-up and out of the frame that follows a tap. */
const RUN_DELAY_MS = 1000;

/** Plans the reminders again at start and whenever one of their inputs changes. */
export class ReminderScheduler {
  private readonly task = new RetryingTask(() => this.applyPlan());
  private readonly unsubscribers: (() => void)[];
  private delayTimer?: ReturnType<typeof setTimeout>;
  private planChangeTimer?: ReturnType<typeof setTimeout>;
  private lastPlannedAtMs = Date.now();
  private hasLoadedPreferences = false;
  private isStopped = false;

  constructor(private readonly account: Account) {
    const scheduleRun = () => {
      this.delayTimer ??= setTimeout(() => this.startRun(), RUN_DELAY_MS);
    };
    // Timers pause in the background, so a change of app state does not wait for the delay.
    const appStateSubscription = AppState.addEventListener('change', () => this.startRun());
    i18n.on('languageChanged', scheduleRun);
    this.unsubscribers = [
      () => appStateSubscription.remove(),
      () => i18n.off('languageChanged', scheduleRun),
      account.recordEvents.subscribe(({ changes }) => {
        const { preferences } = useNotificationStore.getState();
        if (changes.some(({ kind }) => affectsReminders(kind, preferences))) scheduleRun();
      }),
      useBabiesStore.subscribe(({ babies }, previous) => {
        if (babies !== previous.babies) scheduleRun();
      }),
      useNotificationStore.subscribe(({ preferences, permission }, previous) => {
        if (preferences !== previous.preferences || permission !== previous.permission)
          scheduleRun();
      }),
    ];
    scheduleRun();
  }

  stop(): void {
    this.isStopped = true;
    this.task.stop();
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.delayTimer);
    clearTimeout(this.planChangeTimer);
  }

  private startRun(): void {
    clearTimeout(this.delayTimer);
    this.delayTimer = undefined;
    void this.task.requestRun();
  }

  private async loadPlan(nowMs: number): Promise<ReminderPlan> {
    if (!this.hasLoadedPreferences) await loadReminderPreferences();
    this.hasLoadedPreferences = true;
    const { preferences } = useNotificationStore.getState();
    const babies = useBabiesStore.getState().babies ?? [];
    const sources = await Promise.all(
      babies.map((baby) => loadReminderSource(this.account.reader, baby, preferences, nowMs)),
    );
    return planReminders(sources, preferences, nowMs);
  }

  private async applyPlan(): Promise<void> {
    const nowMs = Date.now();
    const plan = await this.loadPlan(nowMs);
    await refreshNotificationPermission();
    if (this.isStopped) return;

    clearTimeout(this.planChangeTimer);
    this.planChangeTimer = setTimeout(
      () => this.startRun(),
      Math.min(getNextPlanChangeMs(plan) - nowMs, HOUR_MS),
    );
    const isGranted = useNotificationStore.getState().permission === 'granted';
    // Home has its own card for the briefing.
    this.showInApp(isGranted ? [] : plan.due.filter(({ kind }) => kind !== 'briefing'));
    this.lastPlannedAtMs = nowMs;
    await reconcileNotifications(isGranted ? plan : EMPTY_PLAN);
  }

  private showInApp(inAppReminders: Reminder[]): void {
    useNotificationStore.setState({ inAppReminders });
    const newlyDue = inAppReminders.find(({ atMs }) => atMs > this.lastPlannedAtMs);
    if (newlyDue) showToast({ message: formatReminder(newlyDue).title });
  }
}
