import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import type { Sql } from '@/data/database';
import { storedColumns, toStored } from '@/data/rows';
import { records } from '@/data/schema';
import { store } from '@/data/store';
import { useLiveQuery } from '@/data/useLiveQuery';

const TOPICS = ['children'] as const;

async function listDeletedChildren(sql: Sql) {
  const rows = await sql
    .select(storedColumns)
    .from(records)
    .where(and(eq(records.kind, 'children'), isNotNull(records.deletedAt)))
    .orderBy(desc(records.deletedAt));
  return rows.map(toStored<'children'>);
}

export function RecentlyDeleted() {
  const { data } = useLiveQuery(TOPICS, listDeletedChildren);
  if (!data?.length) return null;
  return (
    <Section title="Recently deleted">
      <RowCard>
        {data.map(({ id, name }) => (
          <Row
            key={id}
            title={name}
            trailing={
              <Button
                compact
                kind="secondary"
                label="Restore"
                aria-label={`Restore ${name}`}
                onPress={() => store.restore('children', id)}
              />
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}
