import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ConfirmSheet,
  IconBox,
  IconButton,
  ListRow,
  ListRowContent,
  ProgressBar,
  showToast,
  type IconName,
} from '@/components/ui';
import type { CatalogFile } from '@/domain/catalogFiles/schema';
import { formatFileSize } from '@/domain/media/formatFileSize';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import { matchFields } from '@/domain/records/query';
import { showErrorToast, useObservable, useObservableSelector, useRecordSelector, useWorkspace } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import type { LocalReader } from '@/sync/localRecords';
import { CatalogFileSummary } from '../files/CatalogFileRow';
import { loadOfflineCopy, removeOfflineCopy } from '../files/offlineCopies';
import { useFileStatus } from '../files/useFileStatus';
import type { FileTotals } from './eventFiles';

function selectRecordCounts(records: LocalReader) {
  return {
    personCount: records.find('people', { where: matchFields({ erasedAt: null }) }).length,
    productCount: records.find('products', { where: matchFields({ active: true }) }).length,
  };
}

export function RecordsRow({ isDownloaded }: { isDownloaded: boolean }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { engine } = useWorkspace();
  const progress = useObservable(engine.downloadProgress);
  const syncedAt = useObservableSelector(engine.confirmed.scopeStates, (states) => states[COMPANY_SCOPE]?.syncedAt);
  const { personCount, productCount } = useRecordSelector(selectRecordCounts);
  return (
    <Card testID="preparation-row">
      <ListRowContent
        title={t('catalog.prepare.records')}
        details={[
          t('catalog.prepare.personCount', { count: personCount }),
          t('catalog.prepare.productCount', { count: productCount }),
          isDownloaded && syncedAt ? t('sync.lastSync', { time: formatDayAndTime(syncedAt) }) : t('sync.neverSynced'),
        ]}
        leading={<IconBox icon="database-2-line" tone={isDownloaded ? 'success' : 'primary'} />}
      />
      {progress !== null && <ProgressBar label={t('catalog.prepare.records')} fraction={progress} />}
    </Card>
  );
}

export function ImagesRow({ title, icon, totals }: { title: string; icon: IconName; totals: FileTotals }) {
  const { t, i18n } = useTranslation();
  const { fileCount, storedCount, storedBytes, missingBytes } = totals;
  if (fileCount === 0) return null;

  const isComplete = storedCount === fileCount;
  const size = formatFileSize(storedBytes + missingBytes, i18n.language);
  return (
    <ListRow
      testID="preparation-row"
      title={title}
      details={[
        isComplete ? size : t('catalog.prepare.estimatedSize', { size }),
        t('catalog.prepare.storedImages', { storedCount, fileCount }),
      ]}
      leading={<IconBox icon={icon} tone={isComplete ? 'success' : 'primary'} />}
    />
  );
}

/** Downloads or removes one file, for a phone that has no space for all of them. */
export function DocumentRow({ file }: { file: CatalogFile }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { isStored, progress } = useFileStatus(file);
  const [isConfirming, setIsConfirming] = useState(false);
  const { title } = file;

  function downloadCopy() {
    loadOfflineCopy(workspace, file).catch(() =>
      showToast({ tone: 'error', message: t('catalog.file.failedMessage') }),
    );
  }

  function removeCopy() {
    setIsConfirming(false);
    removeOfflineCopy(workspace, file).catch(showErrorToast);
  }

  const action = isStored ? (
    <IconButton
      icon="delete-bin-line"
      label={t('catalog.prepare.removeFile', { title })}
      onPress={() => setIsConfirming(true)}
    />
  ) : (
    <IconButton
      icon="download-2-line"
      color="primary"
      label={t('catalog.prepare.downloadFile', { title })}
      disabled={progress !== null}
      onPress={downloadCopy}
    />
  );
  return (
    <>
      <Card testID="preparation-row">
        <CatalogFileSummary file={file} trailingIcon={action} />
      </Card>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('catalog.prepare.removeTitle')}
          message={t('catalog.prepare.removeMessage', { title })}
          confirmLabel={t('catalog.prepare.remove')}
          onConfirm={removeCopy}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
