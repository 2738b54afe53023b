import {
  capitalise,
  groupInterests,
  INTERESTS,
  isOfferedAt,
  matchInterests,
  MAX_INTERESTS,
  plural,
  termKey,
  type Activity,
} from '@planner/shared';
import { useMemo } from 'react';
import { Button } from '@/components/Button';
import { ChipChecks } from '@/components/Chip';
import { Field, TextField } from '@/components/Field';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useCatalogueState } from '@/data/catalogue';
import { interestPicture } from './labels';
import { splitTypedList, withTyped } from './typedList';

// An interest gets a chip at an age where it has at least this many ideas.
const IDEAS_FOR_A_CHIP = 3;

export interface InterestChoice {
  chosen: string[];
  typed: string;
}

interface InterestPickerProps {
  label: string;
  /** With an age, the chips suit it and typed interests say how many ideas they have. */
  age: number | null;
  value: InterestChoice;
  onChange(value: InterestChoice): void;
  error?: string;
}

function describeMatch(typed: string, ideas: readonly Activity[], atAge: boolean): string {
  const groups = groupInterests([typed]);
  const count = ideas.filter((activity) => matchInterests(activity, groups).length > 0).length;
  const tag = groups[0]?.tag;
  const found = `${count === 0 ? 'no ideas' : plural(count, 'idea')}${atAge ? ' at this age' : ''}${count === 0 ? ' yet' : ''}`;
  return tag && termKey(tag) !== termKey(typed)
    ? `“${typed}” matches ${tag}: ${found}`
    : `“${typed}”: ${found}`;
}

/** "Dinosaur" typed in is the Dinosaurs chip. */
const asChip = (interest: string) =>
  INTERESTS.find((tag) => termKey(tag) === termKey(interest)) ?? interest;

export function InterestPicker({
  label,
  age,
  value: { chosen, typed },
  onChange,
  error,
}: InterestPickerProps) {
  const catalogue = useCatalogueState((state) => state.catalogue);
  const ideas = useMemo(
    () =>
      catalogue?.activities.filter((activity) =>
        age === null ? !activity.withdrawn : isOfferedAt(activity, age),
      ),
    [catalogue, age],
  );
  const suitsAge = (tag: string) =>
    !ideas ||
    ideas.filter(({ interestTags }) => interestTags.includes(tag)).length >= IDEAS_FOR_A_CHIP;
  const ownWords = chosen.filter((interest) => !INTERESTS.some((tag) => tag === interest));
  const chips = [...INTERESTS.filter((tag) => chosen.includes(tag) || suitsAge(tag)), ...ownWords];
  const explained = [
    ...new Set([...ownWords, ...splitTypedList(typed).filter((word) => word.length > 2)]),
  ];

  function choose(next: string[], stillTyped: string) {
    if (next.length > MAX_INTERESTS) showToast(`Choose up to ${MAX_INTERESTS} interests`);
    else onChange({ chosen: next, typed: stillTyped });
  }
  const addTyped = () => choose(withTyped(chosen, typed).map(asChip), '');

  return (
    <Stack>
      <Field label={label}>
        <ChipChecks
          label={label}
          options={chips.map((interest) => ({
            value: interest,
            label: capitalise(interest),
            picture: interestPicture(interest),
          }))}
          value={chosen}
          onChange={(next) => choose(next, typed)}
        />
      </Field>
      <TextField
        label="Another interest"
        hideLabel
        placeholder="Or type: diggers, unicorns…"
        autoCapitalize="none"
        maxLength={200}
        value={typed}
        onChangeText={(text) => onChange({ chosen, typed: text })}
        onSubmitEditing={addTyped}
        submitBehavior="submit"
        error={error}
        trailing={
          typed.trim() ? (
            <Button compact kind="quiet" label="Add" aria-label="Add interest" onPress={addTyped} />
          ) : null
        }
      />
      {ideas && explained.length > 0 && (
        <Stack gap="xs" aria-live="polite">
          {explained.map((word) => (
            <Text key={word} variant="small" colour="muted">
              {describeMatch(word, ideas, age !== null)}
            </Text>
          ))}
        </Stack>
      )}
    </Stack>
  );
}
