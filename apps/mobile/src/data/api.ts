import type {
  ChangesPage,
  MediaVariant,
  RecordKind,
  ServerRecord,
  ShareLink,
  ShareLinkRequest,
  SignInProviders,
  SocialProvider,
  User,
  UserPatch,
} from '@planner/shared';
import axios, { type AxiosRequestConfig, type CreateAxiosDefaults } from 'axios';
import { ApiError, toApiError } from './apiError';

const TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

interface ApiOptions extends CreateAxiosDefaults {
  baseURL: string;
  token?: string;
  onSignedOut?: (error: ApiError) => void;
}

export function createApi({ token, onSignedOut, ...defaults }: ApiOptions) {
  const http = axios.create({
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    ...defaults,
  });

  async function call<Reply>(
    method: string,
    url: string,
    data?: unknown,
    config?: AxiosRequestConfig,
  ): Promise<Reply> {
    try {
      return (await http.request<Reply>({ method, url, data, ...config })).data;
    } catch (cause) {
      const error = toApiError(cause);
      if (error instanceof ApiError && error.problem === 'signed-out') onSignedOut?.(error);
      throw error;
    }
  }

  const recordPath = (kind: RecordKind, id: string) => `/api/v1/${kind}/${id}`;

  return {
    requestCode: (email: string) => call<unknown>('POST', '/auth/code', { email }),
    verifyCode: (email: string, code: string) =>
      call<{ token: string }>('POST', '/auth/verify', { email, code }),
    signInProviders: () => call<SignInProviders>('GET', '/auth/providers'),
    signInWith: (body: { provider: SocialProvider; idToken: string; nonce: string }) =>
      call<{ token: string }>('POST', '/auth/social', body),
    signOut: () => call<unknown>('POST', '/auth/sign-out'),

    getUser: () => call<User>('GET', '/api/v1/me'),
    patchUser: (patch: UserPatch) => call<User>('PATCH', '/api/v1/me', patch),
    startTrial: () => call<User>('POST', '/api/v1/trial'),
    deleteAccount: () => call<unknown>('DELETE', '/api/v1/account'),
    /** True if the server lost the account `id` in a restore, and this one may take its place. */
    succeedAccount: (id: string) =>
      call<{ succeeded: boolean; deleted: boolean }>('POST', '/api/v1/former-accounts', { id }),

    putRecord: (kind: RecordKind, id: string, body: object) =>
      call<ServerRecord>('PUT', recordPath(kind, id), body),
    deleteRecord: (kind: RecordKind, id: string, writeId: string) =>
      call<ServerRecord>('DELETE', `${recordPath(kind, id)}?writeId=${writeId}`),
    restoreRecord: (kind: RecordKind, id: string, writeId: string) =>
      call<ServerRecord>('POST', `${recordPath(kind, id)}/restore?writeId=${writeId}`),
    changesAfter: (after?: string) =>
      call<ChangesPage>('GET', '/api/v1/changes', undefined, { params: { after } }),

    uploadMedia: (bytes: Uint8Array<ArrayBuffer>, onProgress: (fraction: number) => void) =>
      // axios sends a view's whole buffer, so it is given one that holds these bytes alone.
      call<{ key: string }>('POST', '/media', bytes.slice().buffer, {
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout: TRANSFER_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
      }),
    async mediaUrls(keys: string[], variant: MediaVariant): Promise<Record<string, string>> {
      const { urls } = await call<{ urls: Record<string, string> }>('POST', '/api/v1/media-urls', {
        keys,
        variant,
      });
      return Object.fromEntries(
        Object.entries(urls).map(([key, path]) => [key, defaults.baseURL + path]),
      );
    },
    downloadMedia: async (signedUrl: string) =>
      new Uint8Array(
        await call<ArrayBuffer>('GET', signedUrl, undefined, {
          responseType: 'arraybuffer',
          timeout: TRANSFER_TIMEOUT_MS,
        }),
      ),

    listShareLinks: async () =>
      (await call<{ links: ShareLink[] }>('GET', '/api/v1/share-links')).links,
    createShareLink: (request: ShareLinkRequest) =>
      call<ShareLink>('POST', '/api/v1/share-links', request),
    revokeShareLink: (id: string) => call<unknown>('DELETE', `/api/v1/share-links/${id}`),
  };
}

export type Api = ReturnType<typeof createApi>;
