import { eq, sql as fragment } from 'drizzle-orm';
import type { Sql } from './database';
import { prepared } from './prepared';
import { settings } from './schema';

const selectValue = prepared((sql) =>
  sql
    .select()
    .from(settings)
    .where(eq(settings.key, fragment.placeholder('key')))
    .prepare(),
);

export async function readValue<Value>(sql: Sql, key: string): Promise<Value | undefined> {
  const row = await selectValue(sql).get({ key });
  return (row?.value ?? undefined) as Value | undefined;
}

export async function readAllValues(sql: Sql): Promise<Record<string, unknown>> {
  const rows = await sql.select().from(settings);
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

/** Undefined removes the value. */
export async function writeValue(sql: Sql, key: string, value: unknown): Promise<void> {
  if (value === undefined) return void (await sql.delete(settings).where(eq(settings.key, key)));
  await sql
    .insert(settings)
    .values({ key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } });
}
