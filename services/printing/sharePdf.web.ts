import type { PrintedDocument } from './page';

const FRAME_ID = 'print-frame';

async function loadFrame(html: string): Promise<Window> {
  // Some browsers return from print() while the dialog still reads the frame, so it stays until the next print.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; top: 0; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  if (!frame.contentWindow) throw new Error('The print frame has no contentWindow');
  await frame.contentWindow.document.fonts.ready;
  return frame.contentWindow;
}

/** Opens the print dialog, from which a browser saves the PDF. */
export async function sharePdf({ html, baseName }: PrintedDocument): Promise<void> {
  const frameWindow = await loadFrame(html);
  // Chromium proposes the title of the top document as the file name.
  const appTitle = document.title;
  document.title = baseName;
  frameWindow.print();
  document.title = appTitle;
}
