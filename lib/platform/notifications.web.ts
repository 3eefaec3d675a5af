import type * as Phone from './notifications';

const permission = (): NotificationPermission => ('Notification' in window ? Notification.permission : 'denied');

export const askToNotify: typeof Phone.askToNotify = async () => {
  if (permission() === 'default') await Notification.requestPermission();
};

export const notify: typeof Phone.notify = async ({ id, title, body }) => {
  if (permission() === 'granted') new Notification(title, { body, tag: id });
};
