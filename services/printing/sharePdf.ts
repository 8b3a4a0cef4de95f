import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareFile } from '../files/shareFile';
import { PAGE_MARGINS, PAGE_SIZE, type PrintedDocument } from './page';

/** Renders the PDF on the device and opens the share sheet. */
export async function sharePdf({ html, baseName }: PrintedDocument): Promise<void> {
  // Only iOS reads `margins`; Android takes them from @page and, without `textZoom`, applies the system's text size.
  const { uri } = await printToFileAsync({ html, ...PAGE_SIZE, margins: PAGE_MARGINS, textZoom: 100 });
  try {
    await shareFile({ uri, baseName, extension: 'pdf', mediaType: 'application/pdf' });
  } finally {
    new File(uri).delete();
  }
}
