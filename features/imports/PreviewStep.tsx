import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconBox, ListRow, Notice } from '@/components/ui';
import type { ImportOutcome, ImportPreview } from '@/domain/imports/schema';
import { EntryList } from './EntryList';
import { ImportFrame } from './ImportFrame';
import type { ImportSource } from './importSource';
import { OutcomeTiles } from './OutcomeTiles';
import { SourceCard } from './SourceCard';
import type { ImportRun } from './useImportRun';

/** The list opens with the entries that most need checking. */
const OUTCOMES_BY_PRIORITY = ['skipped', 'updated', 'added', 'unchanged'] as const;

interface PreviewStepProps {
  source: ImportSource;
  preview: ImportPreview;
  run: ImportRun;
  onEditColumns: () => void;
  onDiscardFile: () => void;
}

function ColumnsSummary({ preview, onEditColumns }: Pick<PreviewStepProps, 'preview' | 'onEditColumns'>) {
  const { t } = useTranslation();
  const { columns, sheetNames, sheetIndex } = preview;
  const ignoredHeadings = columns.flatMap(({ field, heading, example }, index) =>
    field === null && (heading || example) ? [heading || t('imports.unnamedColumn', { number: index + 1 })] : [],
  );
  const summary =
    ignoredHeadings.length > 0
      ? t('imports.ignoredColumns', { headings: ignoredHeadings.join(', ') })
      : t('imports.allColumnsMatched');
  return (
    <ListRow
      title={t('imports.columns')}
      details={[sheetNames.length > 1 && `${t('imports.sheet')}: ${sheetNames[sheetIndex]}`, summary]}
      leading={<IconBox icon="layout-column-line" />}
      onPress={onEditColumns}
    />
  );
}

function PreviewFooter({ preview: { counts }, run }: Pick<PreviewStepProps, 'preview' | 'run'>) {
  const { t } = useTranslation();
  if (run.itemCount > 0) return <Button label={t('imports.start', { count: run.itemCount })} onPress={run.start} />;
  if (counts.skipped > 0) return <Notice tone="warning" message={t('imports.onlySkipped')} />;
  if (counts.unchanged > 0) return <Notice tone="success" message={t('imports.upToDate')} />;
  return <Notice tone="warning" message={t('imports.noRows')} />;
}

export function PreviewStep({ source, preview, run, onEditColumns, onDiscardFile }: PreviewStepProps) {
  const [outcome, setOutcome] = useState<ImportOutcome>(
    OUTCOMES_BY_PRIORITY.find((candidate) => preview.counts[candidate] > 0) ?? 'added',
  );
  return (
    <ImportFrame kind={source.kind} layout="fill" footer={<PreviewFooter preview={preview} run={run} />}>
      <EntryList preview={preview} outcome={outcome}>
        <SourceCard source={source} onDiscardFile={onDiscardFile} />
        <ColumnsSummary preview={preview} onEditColumns={onEditColumns} />
        <OutcomeTiles counts={preview.counts} value={outcome} onChange={setOutcome} />
      </EntryList>
    </ImportFrame>
  );
}
