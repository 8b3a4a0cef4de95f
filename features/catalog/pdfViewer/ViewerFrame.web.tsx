import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { ViewerFrameProps } from './viewerFrameProps';

/** Written by scripts/buildPdfViewer.ts whenever Metro starts. */
const PAGE_URL = `${process.env.EXPO_BASE_URL ?? ''}/vendor/pdf-viewer/index.html`;

export function ViewerFrame({ ref, title, onMessage, onFailure }: ViewerFrameProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => iframeRef.current?.contentWindow?.postMessage(text, window.location.origin),
  }));

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source === iframeRef.current?.contentWindow) onMessage(data);
  });
  useLayoutEffect(() => {
    const listener = (event: MessageEvent<string>) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  function handleLoad() {
    // An iframe has no error event. The browser's error page is cross-origin, so its document is null.
    if (!iframeRef.current?.contentDocument) onFailure();
  }

  // A frame whose color scheme differs from that of its document gets an opaque white background.
  const style = { flex: 1, border: 0, colorScheme: 'light' };
  return <iframe ref={iframeRef} title={title} src={PAGE_URL} style={style} onLoad={handleLoad} />;
}
