import { sendToApp, subscribeToApp } from './bridge';
import { DocumentView } from './documentView';
import { loadDocument } from './loadDocument';
import { registerZoomGestures } from './zoomGestures';

/** The entry point of the page that a phone's WebView and a browser's iframe both run. */

function createContainer(): HTMLDivElement {
  const element = document.body.appendChild(document.createElement('div'));
  element.id = 'container';
  element.tabIndex = 0;
  element.appendChild(document.createElement('div')).className = 'pdfViewer';
  return element;
}

function reportDocumentError(error: unknown): void {
  const isPasswordProtected = error instanceof Error && error.name === 'PasswordException';
  sendToApp({ type: 'failed', reason: isPasswordProtected ? 'passwordProtected' : 'damaged' });
}

const container = createContainer();
const documentView = new DocumentView(container, (view) => sendToApp({ type: 'viewChanged', view }));
registerZoomGestures(container, documentView);

subscribeToApp((message) => {
  if (message.type === 'setPage') documentView.setPage(message.pageNumber);
  if (message.type === 'setZoom') documentView.setZoom(message.zoom);
  if (message.type === 'open') {
    loadDocument(message.sizeBytes)
      .then((pdfDocument) => documentView.showDocument(pdfDocument))
      .catch(reportDocumentError);
  }
});
sendToApp({ type: 'ready' });
