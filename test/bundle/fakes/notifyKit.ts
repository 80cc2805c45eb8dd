import { createNoOpMethods } from '../runtime/nativeBindings';
import type { OperatingSystem } from './OperatingSystem';

const EVENT_NAME = 'app.notifee.notification-event';
const EVENT_TYPES = { press: 1, actionPress: 2 };
const AUTHORIZATION_STATUSES = { undetermined: -1, denied: 0, granted: 1 };
const IOS_MAX_PENDING_COUNT = 64;

export interface PendingNotification {
  notification: {
    id: string;
    title: string;
    body: string;
    android?: {
      channelId: string;
      actions?: { title: string; pressAction: { id: string; launchActivity?: string } }[];
    };
    ios?: { categoryId?: string };
  };
  trigger: { timestamp: number };
}

interface IosCategory {
  id: string;
  actions: { id: string; title: string; foreground: boolean }[];
}

export function createNotifyKitFake(system: OperatingSystem) {
  const state = {
    permission: 'undetermined' as keyof typeof AUTHORIZATION_STATUSES,
    isGrantingPermission: true,
    settingsOpenCount: 0,
  };
  const emitter = system.createEventEmitter();
  const pendingById = new Map<string, PendingNotification>();
  const channelIds = new Set<string>();
  let categories: IosCategory[] = [];
  let initialNotification: object | null = null;
  let headlessTaskCount = 0;

  /** Returns the pending notifications, earliest first. */
  const listPending = () =>
    [...pendingById.values()].sort((left, right) => left.trigger.timestamp - right.trigger.timestamp);

  function listActions({ android, ios }: PendingNotification['notification']): IosCategory['actions'] {
    if (system.isIos) return categories.find(({ id }) => id === ios?.categoryId)?.actions ?? [];
    return (android?.actions ?? []).map(({ title, pressAction }) => ({
      id: pressAction.id,
      title,
      foreground: Boolean(pressAction.launchActivity),
    }));
  }

  /**
   * Presses a notification or its action `actionTitle`. The app's process must have been started.
   * Returns whether the press brings the app to the foreground.
   */
  function pressNotification({ notification }: PendingNotification, actionTitle?: string): boolean {
    const action = actionTitle
      ? listActions(notification).find(({ title }) => title === actionTitle)
      : { id: 'default', foreground: true };
    if (!action) throw new Error(`Notification ${notification.id} has no action with actionTitle ${actionTitle}`);
    const detail = { notification, pressAction: { id: action.id } };
    const event = { type: actionTitle ? EVENT_TYPES.actionPress : EVENT_TYPES.press, detail };
    // A press that opens the app is reported twice: as the initial notification, and as an event.
    if (action.foreground) initialNotification = detail;
    if (system.appState === 'active') emitter.emitEvent(EVENT_NAME, event);
    else if (system.isIos) emitter.emitEvent(`${EVENT_NAME}-background`, event);
    else system.callAppRegistry('startHeadlessTask', ++headlessTaskCount, EVENT_NAME, event);
    return action.foreground;
  }

  /** Advances the time to that of the earliest pending notification, and shows it. */
  async function deliverNext(): Promise<PendingNotification> {
    const [next] = listPending();
    if (!next) throw new Error('No notification is pending');
    await system.eventLoop.advanceTime(next.trigger.timestamp - system.eventLoop.now);
    pendingById.delete(next.notification.id);
    return next;
  }

  const getSettings = () => ({
    authorizationStatus: AUTHORIZATION_STATUSES[state.permission],
    android: { alarm: 1 },
    ios: {},
  });

  function answerPrompt(): void {
    state.permission = state.isGrantingPermission ? 'granted' : 'denied';
  }

  const NotifeeApiModule = {
    ...createNoOpMethods('removeListeners'),
    addListener: emitter.addListener,
    getConstants: () => ({ ANDROID_API_LEVEL: system.isIos ? 0 : 36 }),
    getNotificationSettings: async () => getSettings(),
    async requestPermission() {
      if (state.permission === 'undetermined') await system.presentDialog('prompt', answerPrompt);
      return getSettings();
    },
    openNotificationSettings: async () => void state.settingsOpenCount++,
    createChannel: async ({ id }: { id: string }) => void channelIds.add(id),
    setNotificationCategories: async (values: IosCategory[]) => void (categories = structuredClone(values)),
    async getInitialNotification() {
      const notification = initialNotification;
      initialNotification = null;
      return notification;
    },
    getTriggerNotifications: async () => listPending(),
    cancelTriggerNotifications: async () => pendingById.clear(),
    async createTriggerNotification(
      notification: PendingNotification['notification'],
      trigger: PendingNotification['trigger'],
    ) {
      pendingById.set(notification.id, structuredClone({ notification, trigger }));
      // Both systems drop such a notification without an error.
      const isDropped = system.isIos
        ? pendingById.size > IOS_MAX_PENDING_COUNT
        : !channelIds.has(notification.android?.channelId ?? '');
      if (isDropped)
        system.failures.push(`Notification ${notification.id} exceeds the limit of iOS or has no Android channel`);
    },
  };
  return Object.assign(state, { listPending, deliverNext, pressNotification, modules: { NotifeeApiModule } });
}
