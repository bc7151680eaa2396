import type { PushMessage } from '@reelbout/core';
import type { Tray } from './trayTypes';

const PERMISSIONS = { default: 'unasked', granted: 'granted', denied: 'denied' } as const;

const shown = new Set<Notification>();
const tapListeners = new Set<(message: PushMessage) => void>();

export const tray: Tray = {
  permission: async () => PERMISSIONS[window.Notification?.permission ?? 'denied'],
  ask: async () => void (await Notification.requestPermission()),
  async show(message) {
    const notification = new Notification(message.title, { body: message.body, icon: '/favicon.ico' });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of tapListeners) listener(message);
    };
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
  clear: async () => shown.forEach((notification) => notification.close()),
};
