import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenVault } from './appServices';

const KEY = 'reelbout.tokens';
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => getItemAsync(KEY, options),
  write: (text) => setItemAsync(KEY, text, options),
};
