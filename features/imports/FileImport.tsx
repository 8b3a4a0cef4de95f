import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, LoadingState } from '@/components/ui';
import type { ImportOptions } from '@/domain/imports/options';
import type { ImportPreview } from '@/domain/imports/schema';
import { describeError, formatRefusal } from '@/hooks';
import { ColumnsStep } from './ColumnsStep';
import { ImportFrame } from './ImportFrame';
import type { ImportSource } from './importSource';
import { PreviewStep } from './PreviewStep';
import { RunStep } from './RunStep';
import { SourceCard } from './SourceCard';
import { useImportPreview } from './useImportPreview';
import { useImportRun } from './useImportRun';

interface FileImportProps {
  source: ImportSource;
  onDiscardFile: () => void;
}

interface PreviewedImportProps extends FileImportProps {
  preview: ImportPreview;
  options: ImportOptions;
  onOptionsChange: (options: ImportOptions) => void;
}

function PreviewedImport({ options, onOptionsChange, ...stepProps }: PreviewedImportProps) {
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const run = useImportRun(stepProps.source, stepProps.preview);
  // Going back from the columns returns to the preview instead of leaving the import.
  usePreventRemove(isEditingColumns, () => setIsEditingColumns(false));

  function applyOptions(changedOptions: ImportOptions) {
    setIsEditingColumns(false);
    onOptionsChange(changedOptions);
  }

  if (run.status !== 'idle') return <RunStep {...stepProps} run={run} />;
  if (isEditingColumns || stepProps.preview.missingFields.length > 0) {
    return <ColumnsStep {...stepProps} options={options} onApply={applyOptions} />;
  }
  return <PreviewStep {...stepProps} run={run} onEditColumns={() => setIsEditingColumns(true)} />;
}

/** The steps after a file was picked. */
export function FileImport(props: FileImportProps) {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ImportOptions>({});
  const { data: preview, error, isFetching, refetch } = useImportPreview(props.source, options);
  if (preview) return <PreviewedImport {...props} preview={preview} options={options} onOptionsChange={setOptions} />;

  const refusal = error && !isFetching ? describeError(error) : null;
  return (
    <ImportFrame kind={props.source.kind}>
      <SourceCard {...props} />
      {refusal ? (
        <EmptyState icon="file-warning-line" tone="error" title={t('imports.notRead')} message={formatRefusal(refusal)}>
          {refusal.code === 'unreachable' ? (
            <Button label={t('common.tryAgain')} onPress={refetch} />
          ) : (
            <Button label={t('imports.otherFile')} onPress={props.onDiscardFile} />
          )}
        </EmptyState>
      ) : (
        <LoadingState label={t('imports.reading')} />
      )}
    </ImportFrame>
  );
}
