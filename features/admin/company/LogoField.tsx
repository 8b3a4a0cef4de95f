import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button, Field, Notice, Row, Stack } from '@/components/ui';
import { createFieldRefusal } from '@/domain/commands/refusal';
import { MAX_IMAGE_MEGABYTES } from '@/domain/media/mediaTypes';
import { useWorkspace } from '@/hooks';
import { shrinkLogo } from '@/services/files/shrinkImage';
import { removeTemporaryFile } from '@/services/files/temporaryFiles';
import { createStylesHook, radii, spacing } from '@/theme';
import { useFileImport, type FileKind } from '../common/useFileImport';

/** The logo is printed on paper, so it is shown on white in both themes. */
const PAPER_COLOR = 'white';

const LOGO_FILE_KIND: FileKind = {
  mediaTypes: ['image/png', 'image/jpeg', 'image/webp'],
  maxMegabytes: MAX_IMAGE_MEGABYTES,
  async storeFile(mediaFiles, sourceUri) {
    const logoUri = await shrinkLogo(sourceUri).catch(() => {
      throw createFieldRefusal('logoUrl', 'not_a_picture');
    });
    return mediaFiles.add(logoUri).finally(() => removeTemporaryFile(logoUri));
  },
};

function LogoImage({ url }: { url: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mediaFiles } = useWorkspace();
  const { data: uri, isError } = useQuery({
    queryKey: ['letterheadLogo', url],
    queryFn: () => mediaFiles.loadDataUri(url),
  });
  if (isError) return <Notice tone="neutral" icon="cloud-off-line" message={t('admin.letterhead.logoUnavailable')} />;
  return (
    <View style={styles.paper}>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          alt={t('admin.letterhead.logo')}
          aria-label={t('admin.letterhead.logo')}
          resizeMode="contain"
          style={styles.image}
        />
      )}
    </View>
  );
}

interface LogoFieldProps {
  value: string;
  onChange: (url: string) => void;
  error?: string;
}

export function LogoField({ value: url, onChange, error }: LogoFieldProps) {
  const { t } = useTranslation();
  const fileImport = useFileImport(LOGO_FILE_KIND, onChange);

  return (
    <Field
      label={t('admin.letterhead.logo')}
      hint={t('admin.letterhead.logoHint', { megabytes: MAX_IMAGE_MEGABYTES })}
      error={fileImport.importError ?? error}
    >
      <Stack gap="sm">
        {url !== '' && <LogoImage url={url} />}
        <Row wrap gap="lg" justify="center">
          <Button
            fill
            variant="secondary"
            icon="image-line"
            label={t(url ? 'admin.letterhead.replaceLogo' : 'admin.letterhead.chooseLogo')}
            isBusy={fileImport.isImporting}
            onPress={fileImport.importFile}
          />
          {url !== '' && <Button variant="dangerLink" label={t('admin.remove')} onPress={() => onChange('')} />}
        </Row>
      </Stack>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  paper: {
    height: 104,
    padding: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: PAPER_COLOR,
  },
  image: { flex: 1 },
}));
