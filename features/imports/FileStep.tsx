import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconBox, ListRowContent, Notice, SelectField, Text } from '@/components/ui';
import { Refusal } from '@/domain/commands/refusal';
import { buildEventFilter } from '@/domain/events/filters';
import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  SPREADSHEET_MEDIA_TYPES,
  type ImportKind,
} from '@/domain/imports/schema';
import { BYTES_PER_MEGABYTE } from '@/domain/media/mediaTypes';
import { LoadedGate } from '@/features/shell';
import { describeError, useRecords } from '@/hooks';
import { removeTemporaryFile } from '@/services/files/temporaryFiles';
import { pickFile, type PickedFile } from '@/services/files/pickFile';
import { ImportFrame } from './ImportFrame';
import { SampleFileCard } from './SampleFileCard';

/** Android and Windows report a CSV file under several types. */
const PICKABLE_MEDIA_TYPES = [
  ...Object.values(SPREADSHEET_MEDIA_TYPES),
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

async function pickImportFile(): Promise<PickedFile | null> {
  const file = await pickFile(PICKABLE_MEDIA_TYPES);
  if (!file || file.sizeBytes <= MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) return file;
  removeTemporaryFile(file.uri);
  throw new Refusal(413, 'file_too_large', { values: { megabytes: MAX_IMPORT_MEGABYTES } });
}

interface FileStepProps {
  kind: ImportKind;
  eventId: string | undefined;
  onEventChange: (eventId: string) => void;
  onFilePicked: (file: PickedFile | null) => void;
}

function EventField({ eventId, onEventChange }: Pick<FileStepProps, 'eventId' | 'onEventChange'>) {
  const { t } = useTranslation();
  const events = useRecords('events', buildEventFilter());
  if (events.length === 0) {
    return (
      <LoadedGate isCompanyData>
        <Notice tone="warning" message={t('imports.noEvents')} />
      </LoadedGate>
    );
  }
  return (
    <SelectField
      label={t('stand.event')}
      hint={eventId ? undefined : t('imports.chooseEvent')}
      options={events.map(({ id, name }) => ({ value: id, label: name }))}
      value={eventId}
      onChange={onEventChange}
    />
  );
}

export function FileStep({ kind, eventId, onEventChange, onFilePicked }: FileStepProps) {
  const { t } = useTranslation();
  const picking = useMutation({ mutationFn: pickImportFile, onSuccess: (file) => onFilePicked(file) });
  const footer = (
    <>
      {picking.error && <Notice tone="error" message={describeError(picking.error).message} />}
      <Button
        icon="upload-2-line"
        label={t('imports.chooseFile')}
        disabled={kind === 'people' && !eventId}
        onPress={picking.mutate}
      />
    </>
  );
  return (
    <ImportFrame kind={kind} footer={footer}>
      {kind === 'people' && <EventField eventId={eventId} onEventChange={onEventChange} />}
      <Card>
        <ListRowContent
          title={t('imports.fileTitle')}
          details={[t('imports.limits', { limit: MAX_IMPORT_ROWS, megabytes: MAX_IMPORT_MEGABYTES })]}
          leading={<IconBox icon="file-excel-2-line" />}
        />
        <Text variant="small" color="secondaryText">
          {t(`imports.${kind}.description`)}
        </Text>
        <Text variant="small" color="secondaryText">
          {t('imports.previewFirst')}
        </Text>
      </Card>
      <SampleFileCard kind={kind} />
    </ImportFrame>
  );
}
