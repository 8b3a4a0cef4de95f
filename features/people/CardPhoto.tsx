import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, useWindowDimensions } from 'react-native';
import { BottomSheet, Button, Icon, LoadingState, Notice, Stack, Touchable } from '@/components/ui';
import { useWorkspace } from '@/hooks';
import { createStylesHook, radii, spacing } from '@/theme';

/** Fractions of the window's height. */
const PREVIEW_HEIGHT_RATIO = 0.25;
const ENLARGED_HEIGHT_RATIO = 0.7;

interface Photo {
  uri: string;
  aspectRatio: number;
}

function measurePhoto(uri: string): Promise<Photo> {
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ uri, aspectRatio: width / height }), reject),
  );
}

function EnlargedPhoto({ photo: { uri, aspectRatio }, onClose }: { photo: Photo; onClose: () => void }) {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * ENLARGED_HEIGHT_RATIO;
  return (
    <BottomSheet title={t('person.businessCard')} onClose={onClose}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <Image
          accessibilityLabel={t('person.businessCard')}
          source={{ uri }}
          style={{ width: height * aspectRatio, height }}
        />
      </ScrollView>
    </BottomSheet>
  );
}

/** The photo of a business card, from the device or else the server. A tap enlarges it. */
export function CardPhoto({ url }: { url: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mediaFiles } = useWorkspace();
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const {
    data: photo,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['cardPhoto', url],
    queryFn: ({ signal }) => mediaFiles.loadUri(url, { signal }).then(measurePhoto),
    gcTime: 0,
  });

  if (isError) {
    const retryButton = <Button variant="link" label={t('common.tryAgain')} onPress={refetch} />;
    return <Notice tone="neutral" icon="image-line" message={t('person.photoUnavailable')} actions={retryButton} />;
  }
  if (!photo) {
    return (
      <Stack justify="center" style={[styles.preview, { height }]}>
        <LoadingState label={t('person.loadingPhoto')} />
      </Stack>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('person.enlargePhoto')}
        style={[styles.preview, { height }]}
        onPress={() => setIsEnlarged(true)}
      >
        <Image source={{ uri: photo.uri }} style={styles.image} />
        <Stack style={styles.zoomIcon}>
          <Icon name="zoom-in-line" size={18} color="onHeader" />
        </Stack>
      </Touchable>
      {isEnlarged && <EnlargedPhoto photo={photo} onClose={() => setIsEnlarged(false)} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: {
    maxWidth: 400,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  image: { flex: 1 },
  zoomIcon: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
