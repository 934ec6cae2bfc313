import * as Notifications from 'expo-notifications';

import { i18n } from '@/lib/i18n';
import type { Notifier } from '@/services/notifier';

const channelId = 'scenarios';

/** Android asks for permission only once a channel exists. Setting it again renames it in the current language. */
async function setChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('shell.sections.Scenarios'),
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
  });
}

async function askPermission(): Promise<void> {
  await setChannel();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
}

async function schedule(title: string, body: string, when: Date): Promise<string | null> {
  if (!(await Notifications.getPermissionsAsync()).granted) return null;
  await setChannel();
  return Notifications.scheduleNotificationAsync({
    content: { title, body },
    trigger:
      when.getTime() > Date.now()
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: when, channelId }
        : { channelId },
  });
}

async function cancel(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

export function createNotifier(): Notifier {
  // Triggers fire while the app is open, when the system would otherwise show nothing.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  // A notification only repeats what the scenario's card says, so a failure is not worth a message.
  return {
    askPermission: () => askPermission().catch(() => undefined),
    schedule: (title, body, when) => schedule(title, body, when).catch(() => null),
    cancel: (id) => cancel(id).catch(() => undefined),
  };
}
