import { customType } from 'drizzle-orm/pg-core';

/** A timestamp that is read and written as ISO text, as the API sends it. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const CASCADE = { onDelete: 'cascade' } as const;
