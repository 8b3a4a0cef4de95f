import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  GroupHeading,
  IconBox,
  LoadingState,
  ProgressBar,
  Stack,
  Text,
  type IconName,
} from '@/components/ui';
import { formatFileSize } from '@/domain/media/formatFileSize';
import { Screen } from '@/features/shell';
import { useCurrentStand } from '@/hooks';
import type { Tone } from '@/theme';
import { DocumentRow, ImagesRow, RecordsRow } from './PreparationRows';
import { usePreparation, type Preparation, type PreparationStatus } from './usePreparation';

const STATUS_ICONS: Record<PreparationStatus, { icon: IconName; tone: Tone }> = {
  notStarted: { icon: 'download-cloud-2-line', tone: 'primary' },
  running: { icon: 'download-cloud-2-line', tone: 'primary' },
  incomplete: { icon: 'error-warning-line', tone: 'warning' },
  offline: { icon: 'cloud-off-line', tone: 'warning' },
  ready: { icon: 'checkbox-circle-line', tone: 'success' },
};

function StatusCard({ preparation: { status, totals } }: { preparation: Preparation }) {
  const { t, i18n } = useTranslation();
  const { fileCount, storedCount, storedBytes, missingBytes } = totals;
  const missingCount = fileCount - storedCount;
  return (
    <Card>
      <Stack align="center" gap="sm">
        <IconBox {...STATUS_ICONS[status]} size="medium" />
        <Text role="status" aria-live="polite" variant="heading" align="center">
          {t(`catalog.prepare.statuses.${status}.title`)}
        </Text>
        <Text variant="small" color="caption" align="center">
          {t(`catalog.prepare.statuses.${status}.message`)}
        </Text>
      </Stack>
      {status === 'running' && (
        <ProgressBar
          label={t('catalog.prepare.title')}
          fraction={storedBytes / Math.max(1, storedBytes + missingBytes)}
        />
      )}
      {missingCount > 0 && (
        <Text variant="label" align="center">
          {t('catalog.prepare.missingFiles', {
            count: missingCount,
            size: formatFileSize(missingBytes, i18n.language),
          })}
        </Text>
      )}
    </Card>
  );
}

function DownloadButton({ preparation: { status, startDownload, stopDownload } }: { preparation: Preparation }) {
  const { t } = useTranslation();
  if (status === 'running')
    return <Button variant="secondary" label={t('catalog.prepare.stop')} onPress={stopDownload} />;
  const label = t(status === 'notStarted' ? 'catalog.prepare.start' : 'common.tryAgain');
  return <Button icon="download-2-line" label={label} onPress={startDownload} />;
}

export function PrepareForFairScreen() {
  const { t } = useTranslation();
  const preparation = usePreparation(useCurrentStand().event.id);
  if (!preparation) {
    return (
      <Screen title={t('catalog.prepare.title')}>
        <LoadingState label={t('loading.label')} />
      </Screen>
    );
  }

  const { status, hasRecords, catalogFiles, logoTotals, cardImageTotals } = preparation;
  return (
    <Screen
      title={t('catalog.prepare.title')}
      footer={status !== 'ready' && <DownloadButton preparation={preparation} />}
    >
      <StatusCard preparation={preparation} />
      <RecordsRow isDownloaded={hasRecords} />
      <ImagesRow title={t('catalog.prepare.logo')} icon="image-line" totals={logoTotals} />
      <ImagesRow title={t('catalog.prepare.cardImages')} icon="id-card-line" totals={cardImageTotals} />
      {catalogFiles.length > 0 && <GroupHeading label={t('catalog.sections.materials')} />}
      {catalogFiles.map((file) => (
        <DocumentRow key={file.id} file={file} />
      ))}
    </Screen>
  );
}
