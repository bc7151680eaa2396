import { describeNews, type PushMessage } from '@reelbout/core';
import type { AppServices } from '@reelbout/mobile/services/appServices';
import type { PushListener, PushService } from '@reelbout/mobile/services/pushService';
import { io, type Socket } from 'socket.io-client';
import { v4 as uuid } from 'uuid';
import { RELAY_PATH, type RelayEvents } from '../../pushProtocol';
import { tray } from './tray';

const TOKEN_KEY = 'local-push-token';

interface LocalPush extends PushService {
  /** The token of each registration so far. */
  registrations: string[];
  /** Shows a member a made-up follow request, with no server involved. */
  fireFollowRequest(uid: string): Promise<void>;
}

/** Hears the development server's relay while the app runs, and shows each push as an on-device notification. */
export function createLocalPush({ serverUrl, storage }: AppServices): LocalPush {
  const listeners = new Set<PushListener>();
  const registrations: string[] = [];
  const token = storage
    .getItem(TOKEN_KEY)
    .then(async (saved) => {
      const own = saved ?? `local:${uuid()}`;
      if (!saved) await storage.multiSet([[TOKEN_KEY, own]]);
      return own;
    })
    .catch(() => `local:${uuid()}`);

  async function arrive(message: PushMessage): Promise<void> {
    for (const listener of listeners) listener(message, 'arrived');
    await tray.show(message);
  }

  const relay: Socket<RelayEvents> = io(serverUrl, {
    path: RELAY_PATH,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: async (give) => give({ token: await token }),
  });
  relay.on('push', arrive);

  return {
    registrations,
    async register({ ask }) {
      if (ask) await tray.ask();
      const permission = await tray.permission();
      if (permission !== 'granted') return { permission };
      registrations.push(await token);
      console.info(`Registered for push as ${await token}`);
      return { permission, token: await token };
    },
    onReceive(listener) {
      listeners.add(listener);
      const stopTaps = tray.onTap((message) => listener(message, 'tapped'));
      return () => {
        listeners.delete(listener);
        stopTaps();
      };
    },
    async setEnabled(enabled) {
      if (enabled) return void relay.connect();
      relay.disconnect();
      await tray.clear();
    },
    fireFollowRequest: (uid) =>
      arrive({
        uid,
        ...describeNews({ kind: 'request', actor: { handle: 'tester', displayName: 'Tester' } }),
      }),
  };
}
