import { countOf } from '@reelbout/core';
import type { ColorName } from '../../constants/theme';
import type { SyncPhase } from '../../store/sync/status';
import type { IconName } from '../ui';

export interface SyncLine {
  icon: IconName;
  color: ColorName;
  heading: string;
  detail?: string;
}

export function describeSync(phase: SyncPhase, waiting: number, holdUp?: string): SyncLine {
  const count = waiting > 0 ? `${countOf(waiting, 'change')} waiting` : undefined;
  switch (phase) {
    case 'guest':
      return { icon: 'phone-portrait-outline', color: 'secondary', heading: 'Saved on this device only' };
    case 'synced':
      return { icon: 'cloud-done-outline', color: 'green', heading: 'Everything is synced' };
    case 'syncing':
      return { icon: 'sync-outline', color: 'secondary', heading: count ?? 'Syncing…' };
    case 'lapsed':
      return {
        icon: 'cloud-offline-outline',
        color: 'gold',
        heading: 'Signed out. Sign in to sync',
        detail: count,
      };
    case 'heldUp':
      return { icon: 'time-outline', color: 'gold', heading: count ?? 'Sync is held up', detail: holdUp };
    case 'offline':
      return {
        icon: 'cloud-offline-outline',
        color: 'gold',
        heading: count ?? "You're offline",
        detail: `${count ? "You're offline. " : ''}Changes are saved here and sync when you're back.`,
      };
  }
}
