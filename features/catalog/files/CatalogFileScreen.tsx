import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '@/components/layout';
import { Button, EmptyState, LoadingState, Notice, ProgressBar, showToast, Stack } from '@/components/ui';
import { isAdministrator } from '@/domain/access/permissions';
import type { CatalogFile } from '@/domain/catalogFiles/schema';
import { MissingRecordScreen, Screen } from '@/features/shell';
import { useActor, useObservable, useRecord, useStackNavigation, useWorkspace } from '@/hooks';
import { shareFile } from '@/services/files/shareFile';
import type { StoredFile } from '@/services/files/types';
import type { ScreenProps } from '@/types/navigation';
import { PdfViewer } from '../pdfViewer/PdfViewer';
import { findPreviousCopy, loadOfflineCopy } from './offlineCopies';
import { useFileStatus } from './useFileStatus';

function DownloadProgress({ file }: { file: CatalogFile }) {
  const { t } = useTranslation();
  const { mediaFiles } = useWorkspace();
  const navigation = useStackNavigation();
  const { progress, sizeLabel } = useFileStatus(file);

  function cancelDownload() {
    navigation.goBack();
    mediaFiles.cancelDownload(file.fileUrl);
  }

  if (progress === null) return <LoadingState label={t('catalog.viewer.opening')} />;
  return (
    <EmptyState icon="download-2-line" title={sizeLabel} message={t('catalog.file.downloadingMessage')}>
      <Stack style={{ alignSelf: 'stretch' }}>
        <ProgressBar label={t('catalog.file.downloading')} fraction={progress} />
      </Stack>
      <Button variant="link" label={t('common.cancel')} onPress={cancelDownload} />
    </EmptyState>
  );
}

function DownloadFailure({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isOnline = useObservable(useWorkspace().engine.connection.state) === 'online';
  return (
    <EmptyState
      icon={isOnline ? 'error-warning-line' : 'cloud-off-line'}
      tone="warning"
      title={t(isOnline ? 'catalog.file.failedTitle' : 'loading.offlineTitle')}
      message={t(isOnline ? 'catalog.file.failedMessage' : 'catalog.file.offlineMessage')}
    >
      <Button variant="secondary" label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}

function ShareButton({ title, uri }: { title: string; uri: string }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => shareFile({ uri, baseName: title, extension: 'pdf', mediaType: 'application/pdf' }),
    onError: () => showToast({ tone: 'error', message: t('catalog.file.shareFailed') }),
  });
  return <HeaderButton icon="share-line" label={t('catalog.file.share')} onPress={() => !isPending && mutate()} />;
}

function PreviousCopyButton({ file, onOpen }: { file: CatalogFile; onOpen: (copy: StoredFile) => void }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { data: copy } = useQuery({
    queryKey: ['previousCatalogFile', file.fileUrl],
    queryFn: () => findPreviousCopy(workspace, file),
    gcTime: 0,
  });
  return copy && <Button variant="link" label={t('catalog.file.openPrevious')} onPress={() => onOpen(copy)} />;
}

function CatalogFileView({ file }: { file: CatalogFile }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { isStored } = useFileStatus(file);
  const [previousCopy, setPreviousCopy] = useState<StoredFile>();
  // The query's signal is not used, so the download continues after the user leaves the screen.
  const {
    data: storedFile,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['catalogFile', file.fileUrl],
    queryFn: () => loadOfflineCopy(workspace, file),
    gcTime: 0,
  });
  // A download in the background can succeed after the query has failed, and deletes the previous copy.
  useEffect(() => {
    if (isStored) void refetch({ cancelRefetch: false });
  }, [isStored, refetch]);

  if (!storedFile && previousCopy) {
    return (
      <Screen title={file.title} layout="fill" footer={<Notice tone="warning" message={t('catalog.file.outdated')} />}>
        <PdfViewer key={previousCopy.path} file={previousCopy} title={file.title} />
      </Screen>
    );
  }
  if (!storedFile) {
    return (
      <Screen title={file.title}>
        {isError ? <DownloadFailure onRetry={refetch} /> : <DownloadProgress file={file} />}
        <PreviousCopyButton file={file} onOpen={setPreviousCopy} />
      </Screen>
    );
  }
  return (
    <Screen title={file.title} layout="fill" actions={<ShareButton title={file.title} uri={storedFile.uri} />}>
      <PdfViewer key={storedFile.path} file={storedFile} title={file.title} />
    </Screen>
  );
}

export function CatalogFileScreen({ route }: ScreenProps<'CatalogFile'>) {
  const { t } = useTranslation();
  const actor = useActor();
  const file = useRecord('catalogFiles', route.params.catalogFileId);
  const isAvailable = file && (file.active || isAdministrator(actor));
  return isAvailable ? (
    <CatalogFileView key={file.fileUrl} file={file} />
  ) : (
    <MissingRecordScreen title={t('catalog.sections.materials')} />
  );
}
