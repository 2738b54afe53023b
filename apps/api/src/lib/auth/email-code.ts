import { wrongCode } from '@planner/shared/backend';
import type { Services } from '../services';
import { finishSignIn } from './sessions';

const REFUSED_CODE = ['INVALID_OTP', 'OTP_EXPIRED', 'TOO_MANY_ATTEMPTS'];

export async function sendSignInCode({ identity, limits, sendCode }: Services, email: string) {
  await limits.enforce('codesPerEmail', email);
  const code = await identity.api.createVerificationOTP({ body: { email, type: 'sign-in' } });
  await sendCode(email, code);
}

export async function signInWithCode(services: Services, email: string, code: string) {
  const { identity, limits } = services;
  await limits.enforce('guessesPerEmail', email);
  const { user, token } = await identity.api
    .signInEmailOTP({ body: { email, otp: code } })
    .catch((error: { body?: { code?: string } }) => {
      throw REFUSED_CODE.includes(error.body?.code ?? '') ? wrongCode() : error;
    });
  await limits.forget('guessesPerEmail', email);
  await limits.forget('codesPerEmail', email);
  return finishSignIn(services, user.id, token);
}
