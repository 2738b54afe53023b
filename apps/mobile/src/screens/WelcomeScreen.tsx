import { useState } from 'react';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useSessionState } from '@/data/session';
import { CodeStep, EmailStep } from '@/features/account/EmailSignIn';
import { SocialSignIn } from '@/features/account/SocialSignIn';
import { WelcomeHero } from '@/features/account/WelcomeHero';

export function WelcomeScreen() {
  const state = useSessionState();
  const { lapsedEmail, accountDeleted } = state.status === 'signed-out' ? state : {};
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
      {accountDeleted && (
        <Notice
          picture="👋"
          title="Your account has been deleted"
          text="Its memories are gone from the server and this device, and its links have ended."
        />
      )}
      {codeSent ? (
        <CodeStep email={email} onChangeEmail={() => setStep({ email, codeSent: false })} />
      ) : (
        <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, codeSent: true })} />
      )}
      {!codeSent && <SocialSignIn />}
    </Screen>
  );
}
