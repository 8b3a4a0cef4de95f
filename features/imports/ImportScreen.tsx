import { use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IMPORT_KINDS, type ImportKind } from '@/domain/imports/schema';
import { MissingRecordScreen } from '@/features/shell';
import { CurrentStandContext } from '@/hooks';
import { removeTemporaryFile } from '@/services/files/temporaryFiles';
import type { PickedFile } from '@/services/files/pickFile';
import type { ScreenProps } from '@/types/navigation';
import { FileImport } from './FileImport';
import { FileStep } from './FileStep';

function ImportFlow({ kind }: { kind: ImportKind }) {
  const currentEventId = use(CurrentStandContext)?.event.id;
  const [chosenEventId, setChosenEventId] = useState<string>();
  const [file, setFile] = useState<PickedFile | null>(null);
  const eventId = kind === 'people' ? (chosenEventId ?? currentEventId) : undefined;

  // The file holds personal data, so no copy outlives its import.
  useEffect(() => (file ? () => removeTemporaryFile(file.uri) : undefined), [file]);

  if (!file) return <FileStep kind={kind} eventId={eventId} onEventChange={setChosenEventId} onFilePicked={setFile} />;
  return <FileImport source={{ kind, eventId, file }} onDiscardFile={() => setFile(null)} />;
}

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const { kind } = route.params;
  if (!IMPORT_KINDS.includes(kind)) return <MissingRecordScreen title={t('imports.title')} />;
  return <ImportFlow key={kind} kind={kind} />;
}
