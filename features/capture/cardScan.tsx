import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, LoadingState, showToast, Stack } from '@/components/ui';
import { useStackNavigation, useWorkspace } from '@/hooks';
import { pickPhoto } from '@/services/cardPhotos/pickPhoto';
import { scanCard } from '@/services/cardPhotos/scanCard';
import { textRecognizer } from '@/services/textRecognition';
import type { Capture } from '@/types/navigation/capture';
import { useCaptureDraftActions } from './useCaptureDraft';
import { useCaptureFlow } from './useCaptureFlow';

/** Reads a picture from the camera or the gallery into the draft, and continues to the person form. */
export function useCardScan(capture: Capture) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { mediaFiles } = useWorkspace();
  const flow = useCaptureFlow(capture);
  const draftActions = useCaptureDraftActions(capture);
  const reportFailure = () => showToast({ tone: 'error', message: t('capture.unusablePicture') });

  const { mutate: readPhoto, isPending: isReading } = useMutation({
    mutationFn: async (uri: string) => {
      const card = await scanCard(uri, mediaFiles);
      if (!navigation.isFocused()) return mediaFiles.remove(card.mediaId);
      draftActions.storeCard(card);
      flow.showPersonForm();
    },
    onError: reportFailure,
  });

  const choosePhoto = () => pickPhoto().then((uri) => uri && readPhoto(uri), reportFailure);
  return { readPhoto, choosePhoto, isReading };
}

export function CardProgress() {
  const { t } = useTranslation();
  return (
    <Stack fill justify="center">
      <LoadingState label={t('capture.readingCard')} />
    </Stack>
  );
}

export function CameraAlternatives({ onChoosePhoto, onType }: { onChoosePhoto: () => unknown; onType: () => void }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {textRecognizer.isAvailable() && (
        <Button icon="image-line" label={t('capture.choosePhoto')} onPress={onChoosePhoto} />
      )}
      <Button variant="secondary" icon="edit-line" label={t('capture.typeIn')} onPress={onType} />
    </Stack>
  );
}
