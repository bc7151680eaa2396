import { fileURLToPath } from 'node:url';

// src/ and the built dist/ sit at the same depth, so these hold for both.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../drizzle', import.meta.url));
export const WEB_BUILD_FOLDER = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
