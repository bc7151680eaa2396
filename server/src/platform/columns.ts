import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

export const instant = (): PgTimestampBuilderInitial<''> =>
  timestamp({ withTimezone: true, precision: 3, mode: 'date' });

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
