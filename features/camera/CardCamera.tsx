import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconBox, Row, showToast, Text, Touchable, type TileAction } from '@/components/ui';
import { playHapticTap } from '@/services/haptics';
import { radii, spacing, useTheme } from '@/theme';
import { Viewfinder } from './Viewfinder';

/** In the proportions of an 85 × 55 mm card. */
const GUIDE_SIZE = { width: 510, height: 330 };
const SHUTTER_SIZE = 72;

interface CardCameraProps {
  /** Receives the URI of a temporary file. */
  onPhoto: (uri: string) => void;
  onUnavailable: () => void;
  leftAction: TileAction;
  rightAction: TileAction;
}

function SideButton({ icon, label, onPress }: TileAction) {
  return (
    <Touchable style={styles.sideButton} onPress={onPress}>
      <IconBox icon={icon} />
      <Text variant="label" align="center" maxScale={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function CardCamera({ onPhoto, onUnavailable, leftAction, rightAction }: CardCameraProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const shutter = useMutation({
    mutationFn: async () => {
      playHapticTap();
      const picture = await camera.current?.takePictureAsync({ shutterSound: false });
      if (picture) onPhoto(picture.uri);
    },
    onError: () => showToast({ tone: 'error', message: t('camera.photoFailed') }),
  });
  return (
    <>
      <Viewfinder
        ref={camera}
        guideSize={GUIDE_SIZE}
        onCameraReady={() => setIsReady(true)}
        onMountError={onUnavailable}
      />
      <Text variant="small" color="caption" align="center" maxScale={1.3} style={styles.hint}>
        {t('camera.cardHint')}
      </Text>
      <Row style={[styles.controls, { marginBottom: insets.bottom }]}>
        <SideButton {...leftAction} />
        <Touchable
          aria-label={t('camera.takePhoto')}
          disabled={!isReady || shutter.isPending}
          style={[styles.shutter, { backgroundColor: colors.primary }]}
          onPress={shutter.mutate}
        >
          <Icon name="camera-line" size={30} color="onPrimary" />
        </Touchable>
        <SideButton {...rightAction} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 0, paddingHorizontal: spacing.lg },
  controls: { padding: spacing.lg },
  sideButton: { flex: 1, alignItems: 'center', gap: spacing.xs },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
