import { SEALED_NONCE, type SignInProviders, type SocialProvider } from '@planner/shared';
import {
  AuthRequest,
  exchangeCodeAsync,
  Prompt,
  ResponseType,
  type AuthRequestConfig,
} from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { serverAddress } from './serverAddress';

// On the web a provider sends its pop-up back to the app, which then hands the answer to its opener.
maybeCompleteAuthSession();

const APPLE = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
const GOOGLE = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

const isWeb = Platform.OS === 'web';
const RETURN_TO = isWeb ? `${serverAddress}/sign-in` : 'activityplanner://sign-in';
/** Google sends a phone's answer only to a scheme named after the app's id. Both are in app.json. */
const GOOGLE_RETURN_TO_PHONE = 'app.activityplanner:/oauthredirect';

const CHANGED_THEIR_MIND = ['user_cancelled_authorize', 'access_denied'];
const unconfirmed = (cause?: unknown) =>
  new Error('That sign-in could not be confirmed. Try again, or use your email.', { cause });

export const clientIdFor = (providers: SignInProviders, provider: SocialProvider) =>
  providers[provider]?.[Platform.OS as 'ios' | 'android' | 'web'];

/** The provider's answer, once its state is seen to be this request's. Null if the carer backs out. */
async function authorise(endpoints: typeof APPLE, config: AuthRequestConfig, returnTo: string) {
  const request = new AuthRequest({ state: randomUUID(), usePKCE: false, ...config });
  // Apple asks for spaces as %20.
  const address = (await request.makeAuthUrlAsync(endpoints)).replace(/\+/g, '%20');
  // `promptAsync` would wait at the redirect address, which for Apple is the server's.
  const visit = await openAuthSessionAsync(address, returnTo);
  if (visit.type !== 'success') return null;
  const answer = request.parseReturnUrl(visit.url);
  if (answer.type === 'success') return { params: answer.params, verifier: request.codeVerifier };
  if (answer.type === 'error' && CHANGED_THEIR_MIND.includes(answer.error?.code ?? '')) return null;
  throw unconfirmed(answer);
}

type Flow = (clientId: string, nonce: string) => Promise<{ idToken?: string } | null>;

/** Apple gives an ID token only beside a code, and an email only in a form posted to the server. */
const askApple: Flow = async (clientId, nonce) => {
  const config = {
    clientId,
    redirectUri: `${serverAddress}/auth/apple/return/${isWeb ? 'web' : 'app'}`,
    responseType: 'code id_token',
    scopes: ['email'],
    extraParams: { nonce, response_mode: 'form_post' },
  };
  const answer = await authorise(APPLE, config, RETURN_TO);
  return answer && { idToken: answer.params.id_token };
};

const googleRequest = (clientId: string, nonce: string, redirectUri: string) => ({
  clientId,
  redirectUri,
  scopes: ['openid', 'email'],
  prompt: Prompt.SelectAccount,
  extraParams: { nonce },
});

/** A web client can't exchange a code without its secret, so it asks for the ID token itself. */
const askGoogleOnWeb: Flow = async (clientId, nonce) => {
  const config = {
    ...googleRequest(clientId, nonce, RETURN_TO),
    responseType: ResponseType.IdToken,
  };
  const answer = await authorise(GOOGLE, config, RETURN_TO);
  return answer && { idToken: answer.params.id_token };
};

/** Google's iOS and Android clients take only the code flow, with PKCE in place of a secret. */
const askGoogleOnPhone: Flow = async (clientId, nonce) => {
  const redirectUri = GOOGLE_RETURN_TO_PHONE;
  const config = { ...googleRequest(clientId, nonce, redirectUri), usePKCE: true };
  const answer = await authorise(GOOGLE, config, redirectUri);
  if (!answer) return null;
  const { params, verifier = '' } = answer;
  return exchangeCodeAsync(
    { clientId, redirectUri, code: params.code ?? '', extraParams: { code_verifier: verifier } },
    GOOGLE,
  ).catch((cause: unknown) => Promise.reject(unconfirmed(cause)));
};

const FLOWS = { apple: askApple, google: isWeb ? askGoogleOnWeb : askGoogleOnPhone };

/** What the server needs to sign this person in, or null if they back out. */
export async function askProvider(provider: SocialProvider, clientId: string) {
  const nonce = randomUUID();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const answer = await FLOWS[provider](clientId, SEALED_NONCE + digest);
  if (!answer) return null;
  if (!answer.idToken) throw unconfirmed();
  return { provider, idToken: answer.idToken, nonce };
}
