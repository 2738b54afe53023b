import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema, codeVerificationSchema, messageOf } from '@planner/shared';
import { useForm } from 'react-hook-form';
import { Button, useSinglePress } from '@/components/Button';
import { FormText } from '@/components/FormText';
import { Inline, Stack } from '@/components/Stack';
import { showToast } from '@/components/toast';
import { beginSession, publicApi } from '@/data/session';

export function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const send = handleSubmit((values) =>
    publicApi.requestCode(values.email).then(
      () => onSent(values.email),
      (error) => setError('email', { message: messageOf(error) }),
    ),
  );
  const { press } = useSinglePress(send);
  return (
    <Stack>
      <FormText
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={press}
      />
      <Button label="Email me a code" onPress={send} />
    </Stack>
  );
}

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeVerificationSchema),
    defaultValues: { email, code: '' },
  });
  const signIn = handleSubmit(({ code }) =>
    publicApi
      .verifyCode(email, code)
      .then(({ token }) => beginSession(token))
      .catch((error) => setError('code', { message: messageOf(error) })),
  );
  const { press } = useSinglePress(signIn);
  const resend = () =>
    publicApi.requestCode(email).then(() => showToast('A new code is on its way'));
  return (
    <Stack>
      <FormText
        control={control}
        name="code"
        label="Sign-in code"
        hint={`We sent 6 digits to ${email}`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={press}
      />
      <Button label="Sign in" onPress={signIn} />
      <Inline wrap gap="xs" style={{ justifyContent: 'center' }}>
        <Button compact kind="quiet" label="Send a new code" onPress={resend} />
        <Button compact kind="quiet" label="Change email" onPress={onChangeEmail} />
      </Inline>
    </Stack>
  );
}
