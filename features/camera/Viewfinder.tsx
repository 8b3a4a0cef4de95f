import { useIsFocused } from '@react-navigation/native';
import { CameraView, type CameraViewProps } from 'expo-camera';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { CONTROL_HEIGHT, createStylesHook, radii, spacing } from '@/theme';

interface ViewfinderProps extends CameraViewProps {
  ref?: Ref<CameraView>;
  /** The preferred size of the guide frame. It shrinks to fit. */
  guideSize: { width: number; height: number };
}

const GUIDE_OUTLINE_WIDTH = 2;

/** The camera's picture with a guide frame and a torch switch. */
export function Viewfinder({ guideSize, ...cameraProps }: ViewfinderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const margin = 2 * spacing.md;
  const scale = Math.min(1, (width - margin) / guideSize.width, (height - margin) / guideSize.height);
  return (
    <View style={styles.viewfinder} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {isFocused && <CameraView style={StyleSheet.absoluteFill} enableTorch={isTorchOn} {...cameraProps} />}
      {scale > 0 && (
        <View style={[styles.guideOutline, { width: guideSize.width * scale, height: guideSize.height * scale }]}>
          <View style={styles.guide} />
        </View>
      )}
      <Touchable
        role="switch"
        aria-label={t('camera.torch')}
        aria-checked={isTorchOn}
        style={[styles.torch, isTorchOn && styles.activeTorch]}
        onPress={() => setIsTorchOn(!isTorchOn)}
      >
        <Icon name={isTorchOn ? 'flashlight-fill' : 'flashlight-line'} color={isTorchOn ? 'header' : 'onHeader'} />
      </Touchable>
    </View>
  );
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
  // The dark outline and the dimmed surroundings keep the white frame visible on white paper.
  guideOutline: {
    borderRadius: radii.card + GUIDE_OUTLINE_WIDTH,
    borderWidth: GUIDE_OUTLINE_WIDTH,
    borderColor: colors.scrim,
    boxShadow: [{ offsetX: 0, offsetY: 0, spreadDistance: 1000, color: colors.scrim }],
  },
  guide: { flex: 1, borderRadius: radii.card, borderWidth: 3, borderColor: colors.onHeader },
  torch: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.onHeader,
    backgroundColor: colors.scrim,
  },
  activeTorch: { backgroundColor: colors.onHeader },
}));
