import { KEY_PREFIX } from '../store/saving/cabinet';
import type { TokenVault } from './appServices';

// Under the saved data's prefix, so that other tabs notice a sign-in.
const KEY = `${KEY_PREFIX}tokens`;

/** A browser has no keychain. */
export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
};
