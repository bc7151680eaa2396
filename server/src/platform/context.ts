import type { Router } from 'express';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database';
import type { Job } from './jobs';
import type { Feed, Live } from './live';
import type { Route } from './route';
import type { Settings } from './settings';

export type Clock = () => Date;

/** What every area of the server works with. */
export interface Context {
  settings: Settings;
  db: Database;
  pool: Pool;
  logger: Logger;
  now: Clock;
  live: Live;
}

/** The signed-in member behind a request or socket. */
export interface Viewer {
  uid: string;
  sessionId: string;
}

/** Gives the member that a token belongs to, or throws a 401. */
export type Authenticate = (token: string) => Promise<Viewer>;

/** What an area adds to the server. */
export interface Feature {
  routes?: Route[];
  feeds?: Feed[];
  jobs?: Job[];
  /** Addresses outside /api, tried before the web app's page. */
  pages?: Router;
  /** Stops its timers when the server stops. */
  stop?: () => void | Promise<void>;
}
