import * as Notifications from 'expo-notifications';

import type { Notifier } from './notifierTypes';
import { toPermission } from './phonePermission';

const CHANNEL = 'updates';
const openers = new Map<string, () => void>();

// Without a handler, a notification is dropped while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

Notifications.addNotificationResponseReceivedListener(({ notification }) => {
  openers.get(notification.request.identifier)?.();
  openers.delete(notification.request.identifier);
});

/** Android needs a channel before it asks or shows anything. On iOS this does nothing. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Relief Map',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifier: Notifier = {
  getPermission: () => Notifications.getPermissionsAsync().then(toPermission),
  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  async show({ id, title, body, onOpen }) {
    try {
      if ((await notifier.getPermission()) !== 'granted') return false;
      await createChannel();
      openers.set(id, onOpen);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { channelId: CHANNEL },
      });
      return true;
    } catch {
      return false;
    }
  },
};
