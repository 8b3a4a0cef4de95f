import { useAssets } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ViewerFrameProps } from './viewerFrameProps';

/** Written by scripts/buildPdfViewer.ts whenever Metro starts. */
const PAGE_ASSET_ID = require('@/assets/generated/pdfViewer.html') as number;

export function ViewerFrame({ ref, title, onMessage, onFailure }: ViewerFrameProps) {
  const webViewRef = useRef<WebView>(null);
  const [assets, assetError] = useAssets(PAGE_ASSET_ID);
  const pageUri = assets?.[0]?.localUri;

  useImperativeHandle(ref, () => ({ postMessage: (text) => webViewRef.current?.postMessage(text) }));
  useEffect(() => {
    if (assetError) onFailure();
  }, [assetError, onFailure]);

  if (!pageUri) return null;
  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={title}
      source={{ uri: pageUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowsLinkPreview={false}
      bounces={false}
      setBuiltInZoomControls={false}
      // Android's font scale would shift the selectable text away from the drawn text.
      textZoom={100}
      style={styles.webView}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
