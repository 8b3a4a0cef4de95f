import type { AppMessage, PageMessage } from '../protocol';

declare global {
  interface Window {
    /** Defined by react-native-webview. In a browser the page runs in an iframe instead. */
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function sendToApp(message: PageMessage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, window.location.origin);
}

export function subscribeToApp(listener: (message: AppMessage) => void): void {
  function handleMessage({ origin, data }: MessageEvent<string>) {
    // react-native-webview dispatches synthetic events, whose origin is empty.
    if (origin === '' || origin === window.location.origin) listener(JSON.parse(data) as AppMessage);
  }
  // The event targets `window` on iOS and `document` on Android; the capture phase sees both.
  window.addEventListener('message', handleMessage, { capture: true });
}
