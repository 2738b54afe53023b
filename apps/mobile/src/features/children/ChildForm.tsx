import { zodResolver } from '@hookform/resolvers/zod';
import { ageInWords, AVATARS, dateInWords, playAge } from '@planner/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { DateField, dateToText, readDateText } from '@/components/DateField';
import { firstMessage, FormText, useFormText } from '@/components/FormText';
import { Screen } from '@/components/Screen';
import { showError } from '@/components/toast';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { today } from '@/components/useLocalTime';
import { AvatarPicker } from './AvatarPicker';
import { CareOptions } from './CareOptions';
import { birthDateRule, childFormSchema, type ChildFormValues } from './childFormSchema';
import { InterestPicker } from './InterestPicker';
import { confirmChildDeletion, deleteChild, saveChild } from './saveChild';
import { TwinChips } from './TwinChips';
import { useChildren, type Child } from './useChildren';

function startingValues(child: Child | undefined, family: readonly Child[]): ChildFormValues {
  const unusedAvatar = AVATARS.find(
    (avatar) => !family.some((sibling) => sibling.avatar === avatar),
  );
  return {
    name: child?.name ?? '',
    birthDate: dateToText(child?.birthDate ?? null),
    avatar: child?.avatar ?? unusedAvatar ?? 'fox',
    interests: { chosen: child?.interests ?? [], typed: '' },
    dueDate: dateToText(child?.dueDate ?? null),
    avoid: child?.avoid ?? [],
    notYet: child?.notYet ?? [],
  };
}

export function ChildForm({ child }: { child?: Child }) {
  const navigation = useNavigation();
  const family = useChildren();
  // The edit is measured from the child as they were when the form opened.
  const [shown] = useState(child);
  const birthProblem = birthDateRule(today(), shown?.birthDate);
  const { control, handleSubmit, formState, setFocus, setValue } = useForm({
    resolver: zodResolver(childFormSchema(birthProblem)),
    defaultValues: startingValues(shown, family),
  });
  const releaseGuard = useLeaveGuard(formState.isDirty);
  const avatar = useController({ control, name: 'avatar' }).field;
  const interests = useController({ control, name: 'interests' });
  const born = useFormText({ control, name: 'birthDate' });
  const [name, dueText] = useWatch({ control, name: ['name', 'dueDate'] });

  const birthDate = [readDateText(born.value).date].find((date) => date && !birthProblem(date));
  const age = birthDate
    ? playAge({ birthDate, dueDate: readDateText(dueText).date }, today())
    : null;
  const describeBirth = (date: string) =>
    dateInWords(date) + (birthProblem(date) ? '' : ` · ${ageInWords(date, today())}`);

  function copyDates(twin: Child) {
    for (const field of ['birthDate', 'dueDate'] as const)
      setValue(field, dateToText(twin[field]), { shouldDirty: true, shouldValidate: true });
  }

  function leave() {
    releaseGuard();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
  }

  const save = handleSubmit(
    (values) => saveChild(values, shown).then(leave),
    // The interests may be scrolled out of sight, and take no focus as a text field would.
    (errors) =>
      !errors.name &&
      !errors.birthDate &&
      errors.interests &&
      showError(firstMessage(errors.interests)),
  );

  async function remove(doomed: Child) {
    if (!(await confirmChildDeletion(doomed))) return;
    leave();
    await deleteChild(doomed);
  }

  return (
    <Screen
      title={shown ? `Edit ${shown.name}` : 'Add a child'}
      subtitle={shown ? undefined : 'A name and a birth date are all we need'}
      footer={<Button label={name.trim() ? `Save for ${name.trim()}` : 'Save'} onPress={save} />}
    >
      <AvatarPicker value={avatar.value} onChange={avatar.onChange} />
      <FormText
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('birthDate')}
      />
      <DateField label="Birth date" describe={describeBirth} problemWith={birthProblem} {...born} />
      {!shown && !born.value && <TwinChips family={family} onChoose={copyDates} />}
      <InterestPicker
        label={name.trim() ? `What does ${name.trim()} love?` : 'What do they love?'}
        age={age}
        value={interests.field.value}
        onChange={interests.field.onChange}
        error={firstMessage(interests.fieldState.error)}
      />
      <CareOptions control={control} birthDate={birthDate} />
      {shown && (
        <Button kind="danger" label={`Delete ${shown.name}`} onPress={() => remove(shown)} />
      )}
    </Screen>
  );
}
