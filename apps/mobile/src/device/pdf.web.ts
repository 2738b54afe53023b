import type { PdfPages } from './pdf';

export const HOW_PDF_ARRIVES = 'Your browser’s print window opens. Choose “Save as PDF” there.';

/** expo-print would print the app itself here, so the pages go in a frame of their own. */
export async function handOnPdf({ title, html, signal }: PdfPages): Promise<void> {
  const frame = document.createElement('iframe');
  // Some browsers return from `print` while their dialog still needs the frame.
  signal.addEventListener('abort', () => frame.remove());
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => {
    frame.onload = loaded;
    frame.srcdoc = html;
    document.body.append(frame);
  });
  // The tab's title is the file name that the dialog offers.
  const appTitle = document.title;
  document.title = title;
  frame.contentWindow?.print();
  document.title = appTitle;
}
