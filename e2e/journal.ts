import { expect, type Page } from '@playwright/test';
import { button, tap } from './carer';
import { openTab } from './family';

/** Opens New memory by way of the Paywall. */
export async function startFirstMemory(page: Page) {
  await openTab(page, 'Memories');
  await tap(page, 'New memory');
  await tap(page, 'Start trial');
  await expect(button(page, 'Save memory')).toBeVisible();
}

export async function choosePhotos(page: Page, files: Record<string, Buffer>) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose photos');
  const named = Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' }));
  await (await chooser).setFiles(named);
}
