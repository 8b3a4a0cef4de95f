import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform, ScrollView } from 'react-native';
import { Button, EmptyState, LoadingState } from '@/components/ui';

interface CameraGateProps {
  /** Renders the camera. It calls `onUnavailable` if it cannot start. */
  renderCamera: (onUnavailable: () => void) => ReactNode;
  /** Buttons for the ways to continue without a camera. */
  alternatives: ReactNode;
}

/** Asks for the camera permission, and explains what to do when it is denied or there is no camera. */
export function CameraGate({ renderCamera, alternatives }: CameraGateProps) {
  const { t } = useTranslation();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ request: true });
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    // The user may return from the system's settings with the permission granted.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refreshPermission());
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return <LoadingState label={t('camera.starting')} />;
  if (permission.granted && !isUnavailable) return renderCamera(() => setIsUnavailable(true));

  const needsSettings = !permission.canAskAgain && Platform.OS !== 'web';
  return (
    <ScrollView>
      <EmptyState
        icon="camera-off-line"
        tone="warning"
        title={t('camera.deniedTitle')}
        message={t(isUnavailable ? 'camera.unavailable' : 'camera.deniedMessage')}
      >
        {alternatives}
        {needsSettings && (
          <Button variant="link" label={t('camera.openSettings')} onPress={() => Linking.openSettings()} />
        )}
        {!needsSettings && !isUnavailable && (
          <Button variant="link" label={t('camera.allow')} onPress={requestPermission} />
        )}
      </EmptyState>
    </ScrollView>
  );
}
