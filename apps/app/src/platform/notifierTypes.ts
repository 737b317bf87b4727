export type NotifierPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body?: string;
  onOpen: () => void;
}

/** Shows notifications on this device while the app runs. Nothing is pushed from a server. */
export interface Notifier {
  getPermission: () => Promise<NotifierPermission>;
  requestPermission: () => Promise<NotifierPermission>;
  /** False when it could not be shown. It never rejects. */
  show: (notification: LocalNotification) => Promise<boolean>;
}
