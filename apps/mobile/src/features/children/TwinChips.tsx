import { isOverRange } from '@planner/shared';
import { Chip } from '@/components/Chip';
import { Inline } from '@/components/Stack';
import { today } from '@/components/useLocalTime';
import { AVATAR_PICTURES } from './labels';
import type { Child } from './useChildren';

/** Saves typing the same dates twice. */
export function TwinChips({
  family,
  onChoose,
}: {
  family: readonly Child[];
  onChoose(twin: Child): void;
}) {
  const siblings = family.filter(({ birthDate }) => !isOverRange(birthDate, today()));
  if (siblings.length === 0) return null;
  return (
    <Inline wrap gap="sm">
      {siblings.map((sibling) => (
        <Chip
          key={sibling.id}
          label={`Twin of ${sibling.name}`}
          picture={AVATAR_PICTURES[sibling.avatar]}
          onPress={() => onChoose(sibling)}
        />
      ))}
    </Inline>
  );
}
