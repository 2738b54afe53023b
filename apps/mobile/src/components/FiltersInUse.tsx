import { Chip } from './Chip';
import { Inline } from './Stack';

export function FiltersInUse({ filters }: { filters: { label: string; remove(): void }[] }) {
  if (filters.length === 0) return null;
  return (
    <Inline wrap gap="sm">
      {filters.map(({ label, remove }, place) => (
        <Chip
          key={place}
          selected
          icon="close"
          label={label}
          aria-label={`Remove filter: ${label}`}
          onPress={remove}
        />
      ))}
    </Inline>
  );
}
