import { describe } from 'vitest';
import type { Backend } from './client';
import { accountContract } from './contract-accounts';
import { deletionContract } from './contract-deletion';
import { mediaAndLinkContract } from './contract-media';
import { writeContract } from './contract-writes';

export interface ContractBackend extends Backend {
  /** Purges what has been deleted, as if 30 days had passed. */
  purge(): unknown;
  /** A file that the backend takes as a photo, different for each seed. */
  photo(seed: number): Promise<Uint8Array>;
}

/** What a phone relies on. It runs against both the fake and the real server. */
export function describeContract(backend: () => ContractBackend): void {
  describe('accounts', () => accountContract(backend));
  describe('writes', () => writeContract(backend));
  describe('deletion', () => deletionContract(backend));
  describe('media, recaps and links', () => mediaAndLinkContract(backend));
}
