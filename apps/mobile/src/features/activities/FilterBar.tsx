import {
  AREA_NAMES,
  capitalise,
  INTERESTS,
  LEARNING_AREAS,
  TIME_SLOTS,
  WEATHER_KINDS,
} from '@planner/shared';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, type Option } from '@/components/Chip';
import { FiltersInUse } from '@/components/FiltersInUse';
import { Select } from '@/components/Select';
import { Inline } from '@/components/Stack';
import { useLargeText } from '@/components/useLargeText';
import { DEFAULT_FILTERS, type Filters } from './filters';
import { SETTING_LABELS } from './labels';
import { MONTH_OPTIONS } from './monthOptions';

type Picked = Exclude<keyof Filters, 'favourites' | 'mine'>;

const orAny = <Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string = capitalise,
) => [
  { value: 'any' as const, label: 'Any' },
  ...values.map((value) => ({ value, label: labelOf(value) })),
];

const PICKERS: { key: Picked; label: string; options: Option<Filters[Picked]>[] }[] = [
  { key: 'timeSlot', label: 'Time of day', options: orAny(TIME_SLOTS) },
  {
    key: 'setting',
    label: 'Where',
    options: orAny(['indoor', 'outdoor'] as const, (setting) => SETTING_LABELS[setting]),
  },
  { key: 'weather', label: 'Weather', options: orAny(WEATHER_KINDS) },
  { key: 'interest', label: 'Interest', options: orAny(INTERESTS) },
  {
    key: 'area',
    label: 'Learning area',
    options: orAny(LEARNING_AREAS, (area) => AREA_NAMES[area].plain),
  },
];

/** Pickers whose choices are too long for half a row. */
const WIDE: Picked[] = ['age', 'area'];

interface FilterBarProps {
  filters: Filters;
  onChange(filters: Filters): void;
  childName: string | undefined;
}

export const FilterBar = memo(function FilterBar({ filters, onChange, childName }: FilterBarProps) {
  const [open, setOpen] = useState(false);
  const ages: Option<Filters['age']>[] = [
    { value: 'child', label: childName ? `${childName}’s age` : 'Any age' },
    ...(childName ? [{ value: 'any' as const, label: 'Any age' }] : []),
    ...MONTH_OPTIONS,
  ];
  const pickers = [{ key: 'age' as const, label: 'Age', options: ages }, ...PICKERS];
  const inUse = pickers.filter(({ key }) => filters[key] !== DEFAULT_FILTERS[key]);
  const large = useLargeText();

  return (
    <>
      <Inline wrap gap="sm">
        <Chip
          icon="filter"
          label="Filters"
          aria-expanded={open}
          selected={open}
          onPress={() => setOpen(!open)}
        />
        <Chip
          role="checkbox"
          picture="❤️"
          label="Favourites"
          selected={filters.favourites}
          onPress={() => onChange({ ...filters, favourites: !filters.favourites })}
        />
        <Chip
          role="checkbox"
          picture="✏️"
          label="Mine"
          selected={filters.mine}
          onPress={() => onChange({ ...filters, mine: !filters.mine })}
        />
      </Inline>
      {!open && (
        <FiltersInUse
          filters={inUse.map(({ key, options }) => ({
            label: options.find(({ value }) => value === filters[key])?.label ?? '',
            remove: () => onChange({ ...filters, [key]: DEFAULT_FILTERS[key] }),
          }))}
        />
      )}
      {open && (
        <Card>
          <Inline wrap style={styles.grid}>
            {pickers.map(({ key, label, options }) => (
              <View key={key} style={large || WIDE.includes(key) ? styles.whole : styles.half}>
                <Select<Filters[Picked]>
                  label={label}
                  options={options}
                  value={filters[key]}
                  onChange={(value) => onChange({ ...filters, [key]: value })}
                />
              </View>
            ))}
          </Inline>
          <Button label="Show results" onPress={() => setOpen(false)} />
          {inUse.length > 0 && (
            <Button
              compact
              kind="quiet"
              label="Reset filters"
              onPress={() => onChange(DEFAULT_FILTERS)}
            />
          )}
        </Card>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 140 },
  whole: { width: '100%' },
});
