import type { Store } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../services/appServices';
import { GUEST, savedDataOpened, saveEnded } from '../slices/saving';
import type { RootState } from '../types';
import { openCabinet, type Cabinet } from './cabinet';
import { DEVICE_SHELVES, OWNER_SHELVES } from './shelves';
import { takeTurns } from './turns';

export interface Saver {
  /** Loads what is saved into the store. Nothing is written before this has succeeded. */
  open(): Promise<void>;
  /** Stops writing until the next `open`, because another tab has changed what is saved. */
  close(): void;
  isOpen(): boolean;
  /** Starts a save if a saved slice has changed. */
  noteChange(): void;
  /** Saves the state as it is, and says whether that worked. */
  flush(): Promise<boolean>;
}

export function createSaver(
  storage: KeyValueStorage,
  store: () => Store<RootState>,
  dropCaches: () => Promise<void>,
): Saver {
  const shelves = [...OWNER_SHELVES, ...DEVICE_SHELVES];
  const inTurn = takeTurns();
  let cabinets: Cabinet[] = [];
  let noted: RootState | undefined;
  let waitingSave: Promise<boolean> | undefined;

  async function write(): Promise<void> {
    const state = store().getState();
    for (const cabinet of cabinets) await cabinet.save(state);
  }

  function flush(): Promise<boolean> {
    return (waitingSave ??= inTurn(async () => {
      waitingSave = undefined;
      if (cabinets.length === 0) return false;
      // When the device is full, what can be fetched again makes way for what cannot.
      const failed = await write()
        .catch(() => dropCaches().then(write))
        .then(
          () => false,
          () => true,
        );
      if (failed !== store().getState().saving.failing) store().dispatch(saveEnded({ failed }));
      return !failed;
    }));
  }

  return {
    open: () =>
      inTurn(async () => {
        const device = await openCabinet(storage, 'device', DEVICE_SHELVES);
        const owned = await openCabinet(storage, GUEST, OWNER_SHELVES);
        cabinets = [owned, device];
        const slices = { ...device.slices, ...owned.slices };
        store().dispatch(
          savedDataOpened({ owner: GUEST, slices, unreadable: device.unreadable || owned.unreadable }),
        );
      }),
    close: () => void (cabinets = []),
    isOpen: () => cabinets.length > 0,
    noteChange() {
      const [before, state] = [noted, store().getState()];
      noted = state;
      if (shelves.some(({ name }) => state[name] !== before?.[name])) void flush();
    },
    flush,
  };
}
