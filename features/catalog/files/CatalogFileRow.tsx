import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, IconBox, ListRowContent, ProgressBar } from '@/components/ui';
import type { CatalogFile } from '@/domain/catalogFiles/schema';
import { useStackNavigation } from '@/hooks';
import { useFileStatus } from './useFileStatus';

/** The title, size and download state of a file. */
export function CatalogFileSummary({ file, trailingIcon }: { file: CatalogFile; trailingIcon: ReactNode }) {
  const { t } = useTranslation();
  const { isStored, progress, sizeLabel } = useFileStatus(file);
  const isSettled = progress === null && isStored !== undefined;
  return (
    <>
      <ListRowContent
        title={file.title}
        details={[sizeLabel, isSettled && t(isStored ? 'catalog.file.stored' : 'catalog.file.notStored')]}
        leading={<IconBox icon="file-pdf-2-line" tone={isStored ? 'success' : 'primary'} />}
        trailingIcon={trailingIcon}
      />
      {progress !== null && <ProgressBar label={t('catalog.file.downloading')} fraction={progress} />}
    </>
  );
}

export function CatalogFileRow({ file }: { file: CatalogFile }) {
  const navigation = useStackNavigation();
  return (
    <Card testID="catalog-file-row" onPress={() => navigation.navigate('CatalogFile', { catalogFileId: file.id })}>
      <CatalogFileSummary file={file} trailingIcon={<Icon name="arrow-right-s-line" />} />
    </Card>
  );
}
