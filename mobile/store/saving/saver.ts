import type { Store } from '@reduxjs/toolkit';
import { api } from '../../services/api';
import type { KeyValueStorage } from '../../services/appServices';
import { GUEST, savedDataOpened, saveEnded, selectOwner } from '../slices/saving';
import { GUEST_SESSION, type Session } from '../slices/session';
import type { RootState } from '../types';
import { openCabinet, type Cabinet } from './cabinet';
import type { KeptReads } from './keptReads';
import { adoptGuest } from './shelf';
import { DEVICE_SHELVES, OWNER_SHELVES } from './shelves';
import type { Tokens } from './tokens';
import { takeTurns } from './turns';

export interface Saver {
  /** Loads what is saved into the store. Nothing is written before this has succeeded. */
  open(): Promise<void>;
  /** Saves the current owner's data, then loads that of `session`. On a storage error it rejects, and the owner is unchanged. */
  changeOwner(session: Session): Promise<void>;
  /** Deletes the stored data of account `uid` and switches to the guest. Does nothing unless `uid` is the current owner. */
  eraseAccount(uid: string): Promise<void>;
  /** Stops writing until the next `open`, because another tab has changed what is saved. */
  close(): void;
  isOpen(): boolean;
  /** Starts a save if a saved slice has changed. */
  noteChange(): void;
  /** Saves the state as it is, and says whether that worked. */
  flush(): Promise<boolean>;
}

interface OpenCabinets {
  device: Cabinet;
  owned: Cabinet;
  /** What is left to do for the owner before, once the present one's data is saved. */
  windUp?: () => Promise<void>;
}

const ownerOf = ({ user }: Pick<Session, 'user'>): string => user?.uid ?? GUEST;

/**
 * One write, of the saved session, changes the owner. While it names an account, whatever the
 * guest's cabinet holds is that account's: it is merged in, saved, and only then erased.
 */
export function createSaver(
  { storage, tokens, keptReads }: { storage: KeyValueStorage; tokens: Tokens; keptReads: KeptReads },
  store: () => Store<RootState>,
): Saver {
  const shelves = [...OWNER_SHELVES, ...DEVICE_SHELVES];
  const inTurn = takeTurns();
  let cabinets: OpenCabinets | undefined;
  let noted: RootState | undefined;
  let waitingSave: Promise<boolean> | undefined;

  async function write(open: OpenCabinets): Promise<void> {
    const state = store().getState();
    await open.owned.save(state);
    await open.device.save(state);
    await open.windUp?.();
    open.windUp = undefined;
  }

  // When the device is full, what can be fetched again makes way for what cannot.
  const save = (open: OpenCabinets): Promise<void> =>
    write(open).catch(() => keptReads.clear().then(() => write(open)));

  function flush(): Promise<boolean> {
    return (waitingSave ??= inTurn(async () => {
      waitingSave = undefined;
      if (!cabinets) return false;
      const failed = await save(cabinets).then(
        () => false,
        () => true,
      );
      if (failed !== store().getState().saving.failing) store().dispatch(saveEnded({ failed }));
      return !failed;
    }));
  }

  function show(open: OpenCabinets, session: Session, slices: Partial<RootState>): void {
    const { dispatch, getState } = store();
    const owner = ownerOf(session);
    const isNewOwner = owner !== selectOwner(getState());
    const unreadable = open.device.unreadable || open.owned.unreadable;
    cabinets = open;
    dispatch(savedDataOpened({ owner, slices: { ...slices, session }, unreadable }));
    if (isNewOwner) dispatch(api.util.resetApiState());
  }

  async function open(): Promise<OpenCabinets> {
    const device = await openCabinet(storage, 'device', DEVICE_SHELVES);
    const user = device.slices.session?.user ?? null;
    const guest = await openCabinet(storage, GUEST, OWNER_SHELVES);
    const owned = user ? await openCabinet(storage, user.uid, OWNER_SHELVES) : guest;
    const token = await tokens.claim(ownerOf({ user }));
    const opened = { device, owned, windUp: user ? guest.erase : undefined };
    const slices = user ? adoptGuest(OWNER_SHELVES, owned.slices, guest.slices, user) : guest.slices;
    show(opened, { user, token }, { ...device.slices, ...slices });
    return opened;
  }

  async function changeOwner(session: Session, { erase }: { erase: boolean }): Promise<void> {
    const before = cabinets ?? (await open());
    const { device } = before;
    if (erase) {
      await before.windUp?.();
      await before.owned.destroy();
    } else {
      await save(before);
    }
    const owned = await openCabinet(storage, ownerOf(session), OWNER_SHELVES);
    if (session.token) await tokens.keep(ownerOf(session), session.token);
    await device.save({ session });

    // Read after the last wait, so that a tap made meanwhile stays with its owner.
    const left = store().getState();
    if (session.user && selectOwner(left) === GUEST) {
      const slices = adoptGuest(OWNER_SHELVES, owned.slices, left, session.user);
      show({ device, owned, windUp: before.owned.erase }, session, slices);
    } else {
      show(
        { device, owned, windUp: erase ? undefined : () => before.owned.save(left) },
        session,
        owned.slices,
      );
    }
    await Promise.all([keptReads.clear(), tokens.claim(ownerOf(session))]);
  }

  async function eraseAccount(uid: string): Promise<void> {
    // Another browser tab may have changed the owner, so reload before comparing it with `uid`.
    if (!cabinets) await open();
    if (selectOwner(store().getState()) === uid) await changeOwner(GUEST_SESSION, { erase: true });
  }

  return {
    open: async () => void (await inTurn(open)),
    changeOwner: (session) => inTurn(() => changeOwner(session, { erase: false })),
    eraseAccount: (uid) => inTurn(() => eraseAccount(uid)),
    close: () => void (cabinets = undefined),
    isOpen: () => cabinets !== undefined,
    noteChange() {
      const [before, state] = [noted, store().getState()];
      noted = state;
      if (shelves.some(({ name }) => state[name] !== before?.[name])) void flush();
    },
    flush,
  };
}
