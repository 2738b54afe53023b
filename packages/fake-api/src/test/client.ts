import { randomUUID } from 'node:crypto';
import type { Change, ChangesPage } from '@planner/shared';

/** The fake or a real server. */
export interface Backend {
  url: string;
  codeFor(email: string): string | undefined | Promise<string | undefined>;
}

export interface Reply {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** Parsed when it is JSON, and otherwise text. */
  body: any;
}

export const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();
export const AVA = { name: 'Ava', birthDate: daysAgo(430).slice(0, 10) };
export const note = (childId: string, text = 'First steps') => ({
  childId,
  type: 'text',
  text,
  takenOn: '2026-03-04',
});
export const newEmail = () => `${randomUUID()}@example.com`;

/** The body of a reply that has to be a 200. */
export async function accepted(pending: Promise<Reply>) {
  const { status, body } = await pending;
  if (status !== 200) throw new Error(`Answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export class Client {
  constructor(
    readonly url: string,
    readonly token = '',
    readonly email = '',
  ) {}

  async call(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const response = await fetch(this.url + path, {
      method,
      headers: { ...(this.token && { authorization: `Bearer ${this.token}` }), ...headers },
      body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    const text = bytes.toString();
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  get = (path: string, headers?: Record<string, string>) =>
    this.call('GET', path, undefined, headers);
  post = (path: string, body?: unknown) => this.call('POST', path, body);
  put = (kind: string, id: string, body: object) => this.call('PUT', `/api/v1/${kind}/${id}`, body);
  remove = (kind: string, id: string) => this.call('DELETE', `/api/v1/${kind}/${id}`);
  restore = (kind: string, id: string) => this.post(`/api/v1/${kind}/${id}/restore`);
  add = (kind: string, body: object) => accepted(this.put(kind, randomUUID(), body));
  addChild = (fields: object = {}) => this.add('children', { ...AVA, ...fields });
  addNote = (childId: string, fields: object = {}) =>
    this.add('memories', { ...note(childId), ...fields });
  share = (request: object) => accepted(this.post('/api/v1/share-links', request));
  upload = async (bytes: Uint8Array): Promise<string> =>
    (await accepted(this.post('/media', bytes))).key;

  async addFile(childId: string, type: 'photo' | 'voice', bytes: Uint8Array, fields: object = {}) {
    return this.addNote(childId, {
      type,
      text: null,
      mediaKeys: [await this.upload(bytes)],
      ...fields,
    });
  }

  async mediaUrl(key: string, variant = 'original'): Promise<string> {
    return (await accepted(this.post('/api/v1/media-urls', { keys: [key], variant }))).urls[key];
  }

  changesPage = (cursor = ''): Promise<ChangesPage> =>
    accepted(this.get(`/api/v1/changes?after=${cursor}`));

  /** Every record that the account has, by id. */
  async everything(): Promise<Map<string, any>> {
    const changes: Change[] = [];
    let page: ChangesPage | undefined;
    do {
      page = await this.changesPage(page?.cursor);
      changes.push(...page.changes);
    } while (page.hasMore);
    return new Map(changes.map(({ record }) => [record.id, record]));
  }
}

export async function signIn(backend: Backend, email = newEmail()): Promise<Client> {
  const visitor = new Client(backend.url);
  await accepted(visitor.post('/auth/code', { email }));
  const { token } = await accepted(
    visitor.post('/auth/verify', { email, code: await backend.codeFor(email) }),
  );
  return new Client(backend.url, token, email);
}
