import type { Notifier, NotifierPermission } from './notifierTypes';

/** Safari on iOS has no notifications until the app is added to the home screen. */
const IS_SUPPORTED = 'Notification' in globalThis;

function toPermission(permission: NotificationPermission): NotifierPermission {
  return permission === 'default' ? 'undetermined' : permission;
}

export const notifier: Notifier = {
  getPermission: async () => (IS_SUPPORTED ? toPermission(Notification.permission) : 'denied'),
  requestPermission: async () =>
    IS_SUPPORTED ? toPermission(await Notification.requestPermission()) : 'denied',
  async show({ id, title, body, onOpen }) {
    if ((await notifier.getPermission()) !== 'granted') return false;
    // The tag makes two open tabs show one notification.
    const options = { body, tag: id, icon: '/icon-192.png' };
    try {
      new Notification(title, options).addEventListener('click', () => {
        focus();
        onOpen();
      });
      return true;
    } catch {
      return showThroughServiceWorker(title, options).catch(() => false);
    }
  },
};

/** The only way that browsers on phones allow. */
async function showThroughServiceWorker(title: string, options: NotificationOptions) {
  const registration = await navigator.serviceWorker.getRegistration();
  await registration?.showNotification(title, options);
  return registration !== undefined;
}
