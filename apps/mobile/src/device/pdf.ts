import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareNamed } from './handOnFile';

// A4 in points. iOS takes its margins from here, and Android from the page's own `@page` rule.
const PAGE = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

export const HOW_PDF_ARRIVES = 'Next you choose where to save or send it.';

export interface PdfPages {
  title: string;
  html: string;
  /** Aborted once the carer has moved on, so that nothing of the pages need be kept. */
  signal: AbortSignal;
}

export async function handOnPdf({ title, html }: PdfPages): Promise<void> {
  const printed = new File((await printToFileAsync({ html, ...PAGE })).uri);
  await shareNamed({ name: `${title}.pdf`, mimeType: 'application/pdf' }, (file) =>
    printed.move(file),
  );
}
