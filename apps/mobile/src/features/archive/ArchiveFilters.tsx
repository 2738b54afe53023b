import { MEMORY_TYPES, type MemoryType } from '@planner/shared';
import { memo, useCallback, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, Shelf } from '@/components/Chip';
import { FiltersInUse } from '@/components/FiltersInUse';
import { Select } from '@/components/Select';
import type { Sql } from '@/data/database';
import { useLiveQuery } from '@/data/useLiveQuery';
import { MEMORIES } from '../learning/doneActivities';
import { TYPE_LOOKS } from '../memories/typeLooks';
import { DateRangeFields, useDateRangeForm } from './DateRangeFields';
import { listTags, type DateRange } from './queries';
import { rangeInWords } from './rangeInWords';

export interface Narrowing extends DateRange {
  type: MemoryType | null;
  tag: string | null;
}

export const NO_NARROWING: Narrowing = { type: null, tag: null, from: null, to: null };

interface FiltersProps {
  childId: string | null;
  value: Narrowing;
  onChange(value: Narrowing): void;
}

function FilterPanel({ childId, value, onChange }: FiltersProps) {
  const [tag, setTag] = useState(value.tag ?? '');
  const { control, handleSubmit } = useDateRangeForm(value);
  const query = useCallback((sql: Sql) => listTags(sql, childId), [childId]);
  const tags = useLiveQuery(MEMORIES, query).data ?? [];
  const options = [...new Set(['', ...tags, tag])].map((one) => ({
    value: one,
    label: one || 'Any tag',
  }));
  const apply = handleSubmit((range) => onChange({ ...value, ...range, tag: tag || null }));
  return (
    <Card>
      <Select<string> label="Tag" options={options} value={tag} onChange={setTag} />
      <DateRangeFields control={control} />
      <Button label="Show results" onPress={() => apply()} />
    </Card>
  );
}

export const ArchiveFilters = memo(function ArchiveFilters(props: FiltersProps) {
  const { value, onChange } = props;
  const [open, setOpen] = useState(false);
  const inUse = [
    { label: value.tag, without: { tag: null } },
    { label: rangeInWords(value), without: { from: null, to: null } },
  ].flatMap(({ label, without }) =>
    label ? { label, remove: () => onChange({ ...value, ...without }) } : [],
  );

  return (
    <>
      <Shelf>
        <Chip
          icon="filter"
          label="Filters"
          selected={open}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
        {MEMORY_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={TYPE_LOOKS[type].label}
            selected={value.type === type}
            onPress={() => onChange({ ...value, type: value.type === type ? null : type })}
          />
        ))}
      </Shelf>
      {open && (
        <FilterPanel
          {...props}
          onChange={(next) => {
            setOpen(false);
            onChange(next);
          }}
        />
      )}
      {!open && <FiltersInUse filters={inUse} />}
    </>
  );
});
