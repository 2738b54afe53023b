import { zodResolver } from '@hookform/resolvers/zod';
import { dateInWords } from '@planner/shared';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ChipRadios, type Option } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { Field } from '@/components/Field';
import { useFormText } from '@/components/FormText';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { useClose } from '@/components/useClose';
import { childOption } from '../children/labels';
import { useChild, useChildren, type Child } from '../children/useChildren';
import { copyLink } from './copyLink';
import { linkFormSchema, type LinkFormValues } from './linkFormSchema';
import { createLink } from './links';

const SCOPES: Option<LinkFormValues['scope']>[] = [
  { value: 'all', label: 'All memories' },
  { value: 'from', label: 'From a date' },
];

const EXPIRIES: Option<LinkFormValues['expiry']>[] = [
  { value: 'never', label: 'Never' },
  { value: 'week', label: 'In a week' },
  { value: 'month', label: 'In a month' },
  { value: 'date', label: 'On a date' },
];

const DEFAULTS: Omit<LinkFormValues, 'childId'> = {
  scope: 'all',
  from: '',
  expiry: 'never',
  until: '',
};

function Choice<Value extends string>(props: Parameters<typeof ChipRadios<Value>>[0]) {
  return (
    <Field label={props.label}>
      <ChipRadios {...props} />
    </Field>
  );
}

export function LinkForm({ firstChild }: { firstChild: Child }) {
  const close = useClose();
  const children = useChildren();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { childId: firstChild.id, ...DEFAULTS },
  });
  const [childId, scope, expiry] = useWatch({ control, name: ['childId', 'scope', 'expiry'] });
  const from = useFormText({ control, name: 'from' });
  const until = useFormText({ control, name: 'until' });
  const { name } = useChild(childId) ?? firstChild;
  // A retry makes one link, but changed choices must never be answered with the earlier, wider one.
  const [idsByRequest] = useState(() => new Map<string, string>());

  const create = handleSubmit(async (request) => {
    const key = JSON.stringify(request);
    const id = idsByRequest.get(key) ?? randomUUID();
    idsByRequest.set(key, id);
    const link = await createLink({ id, ...request });
    close();
    showToast('Your link is ready', { label: 'Copy', run: () => copyLink(link) });
  });

  return (
    <Screen
      title="New share link"
      footer={<Button label={`Create link for ${name}`} onPress={create} />}
    >
      <Choice
        label="Whose memories"
        options={children.map(childOption)}
        value={childId}
        onChange={(value) => setValue('childId', value)}
      />
      <Choice
        label="What it shows"
        options={SCOPES}
        value={scope}
        onChange={(value) => setValue('scope', value)}
      />
      {scope === 'from' && (
        <DateField
          label="First day"
          describe={(date) => `From ${dateInWords(date)} onwards`}
          {...from}
        />
      )}
      <Choice
        label="When it expires"
        options={EXPIRIES}
        value={expiry}
        onChange={(value) => setValue('expiry', value)}
      />
      {expiry === 'date' && (
        <DateField
          label="Last day"
          describe={(date) => `Works until the end of ${dateInWords(date)}`}
          {...until}
        />
      )}
      <Notice
        picture="🔒"
        text={`Anyone with the link sees ${name}’s name, age and memories, new ones included. Memories marked “Only me” never show.`}
      />
    </Screen>
  );
}
