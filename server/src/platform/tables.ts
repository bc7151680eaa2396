import { bigint, bigserial, integer, pgTable, varchar } from 'drizzle-orm/pg-core';
import { bytes, instant } from './columns';

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** Where the socket adapter leaves messages too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: instant().defaultNow(),
  payload: bytes(),
});
