import {
  capitalise,
  SOCIAL_PROVIDERS,
  type SignInProviders,
  type SocialProvider,
} from '@planner/shared';
import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { beginSession, publicApi } from '@/data/session';
import { onReconnect } from '@/device/network';
import { askProvider, clientIdFor } from '@/device/socialSignIn';

async function signInWith(provider: SocialProvider, clientId: string): Promise<void> {
  const proof = await askProvider(provider, clientId);
  if (proof) await beginSession((await publicApi.signInWith(proof)).token);
}

function useProviders(): SignInProviders {
  const [providers, setProviders] = useState<SignInProviders>({});
  useEffect(() => {
    // If the server can't be reached, the email form is there to say so.
    const load = () => void publicApi.signInProviders().then(setProviders, console.warn);
    load();
    return onReconnect(load);
  }, []);
  return providers;
}

/** A button for each provider that the server has set up for this platform. */
export function SocialSignIn() {
  const providers = useProviders();
  const buttons = SOCIAL_PROVIDERS.flatMap((provider) => {
    const clientId = clientIdFor(providers, provider);
    if (!clientId) return [];
    return (
      <Button
        key={provider}
        kind="secondary"
        label={`Continue with ${capitalise(provider)}`}
        onPress={() => signInWith(provider, clientId)}
      />
    );
  });
  if (buttons.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text variant="small" colour="muted" centred>
        or
      </Text>
      {buttons}
    </Stack>
  );
}
