import { capitalise, INTERESTS, isOfferedAt, MAX_INTERESTS } from '@planner/shared';
import { useMemo } from 'react';
import { Button } from '@/components/Button';
import { ChipChecks } from '@/components/Chip';
import { Field, TextField } from '@/components/Field';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useCatalogueState } from '@/data/catalogue';
import { describeInterest } from './describeInterest';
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
      age === null ? null : catalogue?.activities.filter((activity) => isOfferedAt(activity, age)),
    [catalogue, age],
  );
  const suited = useMemo(
    () =>
      INTERESTS.filter(
        (tag) =>
          !ideas ||
          ideas.filter(({ interestTags }) => interestTags.includes(tag)).length >= IDEAS_FOR_A_CHIP,
      ),
    [ideas],
  );
  const ownWords = chosen.filter((interest) => !INTERESTS.some((tag) => tag === interest));
  const chips = [
    ...INTERESTS.filter((tag) => chosen.includes(tag) || suited.includes(tag)),
    ...ownWords,
  ];
  const explained = [
    ...new Set([...ownWords, ...splitTypedList(typed).filter((word) => word.length > 2)]),
  ].flatMap((word) => describeInterest(word, ideas) ?? []);

  function choose(next: string[], stillTyped: string) {
    if (next.length > MAX_INTERESTS) showToast(`Choose up to ${MAX_INTERESTS} interests`);
    else onChange({ chosen: next, typed: stillTyped });
  }
  const addTyped = () => choose(withTyped(chosen, typed), '');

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
      {explained.length > 0 && (
        <Stack gap="xs" aria-live="polite">
          {explained.map((line) => (
            <Text key={line} variant="small" colour="muted">
              {line}
            </Text>
          ))}
        </Stack>
      )}
    </Stack>
  );
}
