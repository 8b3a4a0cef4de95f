import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { prepareBarcodeDecoder } from '@/services/barcodeDecoder';
import { playHapticTap } from '@/services/haptics';
import { createStylesHook, radii, spacing } from '@/theme';
import { CameraGate } from './CameraGate';

interface CodeScannerProps {
  /** Called once for each distinct code. */
  onScan: (payload: string) => void;
  alternatives: ReactNode;
}

export function CodeScanner({ onScan, alternatives }: CodeScannerProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const scannedPayloads = useRef(new Set<string>());
  const decoder = useQuery({
    queryKey: ['barcodeDecoder'],
    queryFn: () => prepareBarcodeDecoder().then(() => true),
    throwOnError: true,
  });

  function handleScan({ raw, data }: BarcodeScanningResult) {
    // On Android, `data` is only a display value, such as the name in a vCard.
    const payload = raw ?? data;
    if (scannedPayloads.current.has(payload)) return;
    scannedPayloads.current.add(payload);
    playHapticTap();
    onScan(payload);
  }

  const renderCamera = (onUnavailable: () => void) => (
    <View style={styles.viewfinder}>
      {isFocused && decoder.isSuccess && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
          onMountError={onUnavailable}
        />
      )}
      <View style={styles.frame} />
    </View>
  );
  return <CameraGate alternatives={alternatives} renderCamera={renderCamera} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.viewfinder,
  },
  frame: {
    width: 220,
    height: 220,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.onHeader,
  },
}));
