import { eq } from 'drizzle-orm';
import type { Sql } from './database';
import { settings } from './schema';

export async function readValue<Value>(sql: Sql, key: string): Promise<Value | undefined> {
  const row = await sql.select().from(settings).where(eq(settings.key, key)).get();
  return (row?.value ?? undefined) as Value | undefined;
}

export async function readAllValues(sql: Sql): Promise<Record<string, unknown>> {
  const rows = await sql.select().from(settings);
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

export async function writeValue(sql: Sql, key: string, value: unknown): Promise<void> {
  await sql
    .insert(settings)
    .values({ key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } });
}
