import { dateInWords, daysAfter, howOld, MAX_MEMORY_TEXT } from '@planner/shared';
import { Button } from '@/components/Button';
import { ChipChecks, ChipRadios } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { dateToText, readDateText } from '@/components/dateText';
import { TextField } from '@/components/Field';
import { Stack } from '@/components/Stack';
import { useToday } from '@/components/useLocalTime';
import { withoutRepeats } from '@/features/children/typedList';
import type { Child } from '@/features/children/useChildren';
import type { Draft } from './draft';
import { tagsOf } from './tags';
import type { DraftProblems } from './toMemories';

const SUGGESTED_TAGS = 6;
const COUNT_FROM = MAX_MEMORY_TEXT * 0.8;

interface FieldsProps {
  draft: Draft;
  problems: DraftProblems;
  onChange(changes: Partial<Draft>): void;
}

/** Neither box cuts off a long paste: the limit is told at Save, and the words stay. */
export function WordFields({ draft, problems, onChange }: FieldsProps) {
  const written = draft.type === 'text';
  const length = [...draft.text].length;
  const count = [length, MAX_MEMORY_TEXT].map((n) => n.toLocaleString('en-GB')).join(' of ');
  const caption = (
    <TextField
      label="Caption"
      placeholder="Optional"
      value={draft.caption}
      onChangeText={(text) => onChange({ caption: text })}
      error={problems.caption}
    />
  );
  return (
    <>
      {!written && caption}
      <TextField
        label="What happened?"
        multiline
        placeholder={written ? 'Something they said or did' : 'Optional'}
        style={written && { minHeight: 160 }}
        value={draft.text}
        onChangeText={(text) => onChange({ text })}
        hint={length >= COUNT_FROM ? `${count} characters` : undefined}
        error={problems.text}
      />
      {written && caption}
    </>
  );
}

export function DateFields({ draft, problems, onChange, child }: FieldsProps & { child: Child }) {
  const today = useToday();
  return (
    <Stack gap="sm">
      <DateField
        label="Date"
        value={draft.dateText}
        onChangeText={(dateText) => onChange({ dateText })}
        describe={(date) => `${dateInWords(date)} · ${howOld(child.birthDate, date)}`}
        error={problems.takenOn}
      />
      <ChipRadios
        label="Quick dates"
        options={[
          { value: today, label: 'Today' },
          { value: daysAfter(today, -1), label: 'Yesterday' },
        ]}
        value={readDateText(draft.dateText).date ?? null}
        onChange={(date) => onChange({ dateText: dateToText(date) })}
      />
    </Stack>
  );
}

export function TagFields({ draft, problems, onChange, known }: FieldsProps & { known: string[] }) {
  const { chosen, typed } = draft.tags;
  const suggested = known.slice(0, SUGGESTED_TAGS);
  // A suggestion gives way to the same tag in another spelling, and otherwise keeps its place.
  const unlike = withoutRepeats([...chosen, ...suggested]);
  const chips = [...new Set([...suggested.filter((tag) => unlike.includes(tag)), ...chosen])];
  const addTyped = () => onChange({ tags: { chosen: tagsOf(draft.tags, known), typed: '' } });
  return (
    <Stack gap="sm">
      <TextField
        label="Tags"
        placeholder="beach, first steps"
        autoCapitalize="none"
        maxLength={1000}
        value={typed}
        onChangeText={(text) => onChange({ tags: { chosen, typed: text } })}
        onSubmitEditing={addTyped}
        submitBehavior="submit"
        error={problems.tags}
        trailing={
          typed.trim() ? (
            <Button compact kind="quiet" label="Add" aria-label="Add tag" onPress={addTyped} />
          ) : null
        }
      />
      {chips.length > 0 && (
        <ChipChecks
          label="Recent tags"
          options={chips.map((tag) => ({ value: tag, label: tag }))}
          value={chosen}
          onChange={(next) => onChange({ tags: { chosen: next, typed } })}
        />
      )}
    </Stack>
  );
}
