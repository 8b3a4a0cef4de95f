import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { CameraGate, CardCamera } from '@/features/camera';
import { Screen } from '@/features/shell';
import { textRecognizer } from '@/services/textRecognition';
import type { ScreenProps } from '@/types/navigation';
import { CameraAlternatives, CardProgress, useCardScan } from './cardScan';
import { useCaptureFlow } from './useCaptureFlow';

export function ReadCardScreen({ route: { params: capture } }: ScreenProps<'ReadCard'>) {
  const { t } = useTranslation();
  const { showPersonForm } = useCaptureFlow(capture);
  const { readPhoto, choosePhoto, isReading } = useCardScan(capture);
  const alternatives = <CameraAlternatives onChoosePhoto={choosePhoto} onType={showPersonForm} />;

  useEffect(() => {
    // Loads while the user aims. After a failure, reading the photo tries again and tells the user.
    textRecognizer.prepare().catch(console.warn);
  }, []);

  if (!textRecognizer.isAvailable()) {
    return (
      <Screen title={t('capture.readCard')}>
        <EmptyState
          icon="id-card-line"
          tone="warning"
          title={t('capture.noReaderTitle')}
          message={t('capture.noReaderMessage')}
        >
          {alternatives}
        </EmptyState>
      </Screen>
    );
  }

  const renderCamera = (onUnavailable: () => void) => (
    <CardCamera
      onPhoto={readPhoto}
      onUnavailable={onUnavailable}
      leftAction={{ icon: 'image-line', label: t('capture.gallery'), onPress: choosePhoto }}
      rightAction={{ icon: 'edit-line', label: t('capture.typeIn'), onPress: showPersonForm }}
    />
  );
  return (
    <Screen title={t('capture.readCard')} layout="fill">
      {isReading ? <CardProgress /> : <CameraGate alternatives={alternatives} renderCamera={renderCamera} />}
    </Screen>
  );
}
