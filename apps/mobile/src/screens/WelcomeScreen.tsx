import { useState } from 'react';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useSessionState } from '@/data/session';
import { CodeStep, EmailStep } from '@/features/account/EmailSignIn';
import { WelcomeHero } from '@/features/account/WelcomeHero';

export function WelcomeScreen() {
  const lapsedEmail = useSessionState((state) =>
    state.status === 'signed-out' ? state.lapsedEmail : undefined,
  );
  const [{ email, codeSent }, setStep] = useState({ email: lapsedEmail ?? '', codeSent: false });
  return (
    <Screen>
      <WelcomeHero />
      {lapsedEmail && (
        <Notice
          picture="🔑"
          title="Please sign in again"
          text="Everything that you saved is still on this device."
        />
      )}
      {codeSent ? (
        <CodeStep email={email} onChangeEmail={() => setStep({ email, codeSent: false })} />
      ) : (
        <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, codeSent: true })} />
      )}
    </Screen>
  );
}
