import { useQuery } from '@tanstack/react-query';
import type { BarcodeScanningResult, BarcodeType } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { prepareBarcodeDecoder } from '@/services/barcodeDecoder';
import { playHapticTap } from '@/services/haptics';
import { spacing } from '@/theme';
import { CameraGate } from './CameraGate';
import { createScanFilter } from './scanFilter';
import { Viewfinder } from './Viewfinder';

const LINEAR_TYPES: BarcodeType[] = ['code128', 'code39', 'code93', 'itf14', 'ean13'];
const SCANNER_SETTINGS = {
  barcodeTypes: ['qr', 'pdf417', 'datamatrix', 'aztec', ...LINEAR_TYPES] satisfies BarcodeType[],
};
const GUIDE_SIZE = { width: 250, height: 250 };

interface CodeScannerProps {
  /** Called once for each distinct code. */
  onScan: (payload: string) => void;
  /** Shown below the picture while the camera runs. */
  hint?: ReactNode;
  alternatives: ReactNode;
}

export function CodeScanner({ onScan, hint, alternatives }: CodeScannerProps) {
  const insets = useSafeAreaInsets();
  const [acceptDetection] = useState(() => createScanFilter(() => performance.now()));
  const decoder = useQuery({
    queryKey: ['barcodeDecoder'],
    queryFn: () => prepareBarcodeDecoder().then(() => true),
    throwOnError: true,
  });

  function handleDetection({ raw, data, type }: BarcodeScanningResult) {
    // On Android, `data` is only a display value, such as the name in a vCard.
    const payload = raw ?? data;
    if (!acceptDetection({ payload, isLinear: LINEAR_TYPES.some((linearType) => linearType === type) })) return;
    playHapticTap();
    onScan(payload);
  }

  const renderCamera = (onUnavailable: () => void) =>
    decoder.isSuccess && (
      <>
        <Viewfinder
          guideSize={GUIDE_SIZE}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleDetection}
          onMountError={onUnavailable}
        />
        {hint && <View style={{ marginHorizontal: spacing.lg, marginBottom: spacing.lg + insets.bottom }}>{hint}</View>}
      </>
    );
  return <CameraGate alternatives={alternatives} renderCamera={renderCamera} />;
}
