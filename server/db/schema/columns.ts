import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A timestamp that code reads as a Date. */
export const moment = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true, precision: 3 });

/** A timestamp that code reads as the ISO 8601 text that goes on the wire. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (stored) => new Date(stored).toISOString(),
});
