import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, SelectField, Text } from '@/components/ui';
import { getImportFieldLabel } from '@/domain/imports/fieldLabel';
import type { ImportOptions } from '@/domain/imports/options';
import { listMissingFields } from '@/domain/imports/requiredColumns';
import { IMPORT_FIELDS, type ImportField, type ImportPreview } from '@/domain/imports/schema';
import type { Translate } from '@/domain/protocol/describeRefusal';
import { ImportFrame } from './ImportFrame';
import type { ImportSource } from './importSource';
import { PriceOptionFields } from './PriceOptionFields';
import { SourceCard } from './SourceCard';

const IGNORED = 'ignored';

interface ColumnsStepProps {
  source: ImportSource;
  preview: ImportPreview;
  options: ImportOptions;
  onApply: (options: ImportOptions) => void;
  onDiscardFile: () => void;
}

export function ColumnsStep({ source, preview, options, onApply, onDiscardFile }: ColumnsStepProps) {
  const { t } = useTranslation();
  const [editedOptions, setEditedOptions] = useState(options);
  const fields = editedOptions.columns ?? preview.columns.map(({ field }) => field);
  const getLabel = (field: ImportField) => getImportFieldLabel(field, t as Translate);
  const missingLabels = listMissingFields(source.kind, fields).map(getLabel);
  const fieldOptions = [
    { value: IGNORED, label: t('imports.ignoreColumn') } as const,
    ...IMPORT_FIELDS[source.kind].map((field) => ({ value: field, label: getLabel(field) })),
  ];

  function setColumnField(columnIndex: number, choice: ImportField | typeof IGNORED) {
    const columns = [...fields];
    columns[columnIndex] = choice === IGNORED ? null : choice;
    setEditedOptions({ ...editedOptions, columns });
  }

  const footer = (
    <>
      {missingLabels.length > 0 && (
        <Notice tone="warning" message={t('imports.missingColumns', { labels: missingLabels.join(', ') })} />
      )}
      <Button
        label={t('imports.showPreview')}
        disabled={missingLabels.length > 0}
        onPress={() => onApply(editedOptions)}
      />
    </>
  );
  return (
    <ImportFrame kind={source.kind} footer={footer}>
      <SourceCard source={source} onDiscardFile={onDiscardFile} />
      {preview.sheetNames.length > 1 && (
        <SelectField
          label={t('imports.sheet')}
          options={preview.sheetNames.map((label, index) => ({ value: String(index), label }))}
          value={String(preview.sheetIndex)}
          onChange={(index) => onApply({ ...editedOptions, sheetIndex: Number(index), columns: undefined })}
        />
      )}
      {source.kind === 'products' && <PriceOptionFields options={editedOptions} onChange={setEditedOptions} />}
      <Text role="heading" aria-level={2} variant="heading">
        {t('imports.columnsQuestion')}
      </Text>
      {preview.columns.map(({ heading, example }, index) => (
        <SelectField
          key={index}
          label={heading || t('imports.unnamedColumn', { number: index + 1 })}
          hint={example && t('imports.example', { example })}
          options={fieldOptions}
          value={fields[index] ?? IGNORED}
          onChange={(choice) => setColumnField(index, choice)}
        />
      ))}
    </ImportFrame>
  );
}
