import { useNavigation } from '@react-navigation/native';
import { Chip } from '@/components/Chip';
import { Inline } from '@/components/Stack';
import { AVATAR_PICTURES } from './labels';
import { chosenChildId, useActiveChild, useChildren } from './useChildren';

interface ChildChipsProps {
  canAdd?: boolean;
  /** Adds a chip for all the children at once. */
  all?: { selected: boolean; onChange(selected: boolean): void };
}

/** Switches the child that every screen is about. */
export function ChildChips({ canAdd, all }: ChildChipsProps) {
  const navigation = useNavigation();
  const children = useChildren();
  const active = useActiveChild();
  if (!canAdd && children.length < 2) return null;
  return (
    <Inline wrap gap="sm">
      <Inline wrap gap="sm" role="radiogroup" aria-label="Child">
        {children.map(({ id, name, avatar }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            picture={AVATAR_PICTURES[avatar]}
            selected={id === active?.id && !all?.selected}
            onPress={() => {
              all?.onChange(false);
              return chosenChildId.set(id);
            }}
          />
        ))}
        {all && (
          <Chip
            role="radio"
            label="All children"
            selected={all.selected}
            onPress={() => all.onChange(true)}
          />
        )}
      </Inline>
      {canAdd && (
        <Chip
          label="Add"
          aria-label="Add a child"
          icon="plus"
          onPress={() => navigation.navigate('AddChild')}
        />
      )}
    </Inline>
  );
}
