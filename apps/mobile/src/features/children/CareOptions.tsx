import {
  ALLERGENS,
  capitalise,
  dateInWords,
  listInWords,
  monthsInWords,
  playAge,
  SKILLS,
  usesCorrectedAge,
  withLaterSkills,
} from '@planner/shared';
import { useController, type Control } from 'react-hook-form';
import { RowCard } from '@/components/Card';
import { ChipChecks } from '@/components/Chip';
import { DateField, readDateText } from '@/components/DateField';
import { useFormText } from '@/components/FormText';
import { Disclosure } from '@/components/Section';
import { Text } from '@/components/Text';
import { today } from '@/components/useLocalTime';
import { dueDateProblem, type ChildFormResult, type ChildFormValues } from './childFormSchema';
import { allergensInWords } from './labels';

interface CareOptionsProps {
  control: Control<ChildFormValues, unknown, ChildFormResult>;
  birthDate: string | undefined;
}

/** The optional part of a child's form, folded out of the way. */
export function CareOptions({ control, birthDate }: CareOptionsProps) {
  const due = useFormText({ control, name: 'dueDate' });
  const avoid = useController({ control, name: 'avoid' }).field;
  const notYet = useController({ control, name: 'notYet' }).field;
  const dueDate = readDateText(due.value).date;
  const implied = withLaterSkills(notYet.value).filter((skill) => !notYet.value.includes(skill));

  function describeDue(date: string): string {
    if (!birthDate) return dateInWords(date);
    const dates = { birthDate, dueDate: date };
    const effect = usesCorrectedAge(dates, today())
      ? `ideas will be for ${monthsInWords(playAge(dates, today()))}`
      : 'ideas will follow their real age';
    return `${dateInWords(date)} · ${effect}`;
  }

  return (
    <RowCard>
      <Disclosure
        picture="🐣"
        title="Born early?"
        detail={dueDate ? `Due ${dateInWords(dueDate)}` : 'Match ideas to the due date'}
        forceOpen={Boolean(due.error)}
      >
        <Text variant="small" colour="muted">
          If they came three weeks early or more, ideas count their age from the due date until they
          turn two. This is called corrected age.
        </Text>
        <DateField
          label="Due date"
          describe={describeDue}
          problemWith={(date) => (birthDate ? dueDateProblem(birthDate, date) : null)}
          {...due}
        />
      </Disclosure>
      <Disclosure
        picture="🥜"
        title="Things to avoid"
        detail={capitalise(allergensInWords(avoid.value)) || 'Allergies'}
      >
        <Text variant="small" colour="muted">
          We leave out ideas that use these, or their empty packets. Still check the labels on what
          you use, and your own activities.
        </Text>
        <ChipChecks
          label="Things to avoid"
          options={ALLERGENS.map((value) => ({
            value,
            label: capitalise(allergensInWords([value])),
          }))}
          value={avoid.value}
          onChange={avoid.onChange}
        />
      </Disclosure>
      <Disclosure
        picture="🌱"
        title="Not yet"
        detail={capitalise(listInWords(notYet.value)) || 'Skills that ideas shouldn’t need'}
      >
        <Text variant="small" colour="muted">
          Every child goes their own way. Pick anything that isn’t part of their play just now, and
          we’ll choose ideas that don’t need it.
        </Text>
        <ChipChecks
          label="Not yet"
          options={SKILLS.map((value) => ({ value, label: capitalise(value) }))}
          value={notYet.value}
          onChange={notYet.onChange}
        />
        {implied.length > 0 && (
          <Text variant="small" colour="muted" aria-live="polite">
            We’ll leave out {listInWords(implied)} too.
          </Text>
        )}
      </Disclosure>
    </RowCard>
  );
}
