import { useTranslation } from 'react-i18next';
import { IconBox, IconButton, ListRow } from '@/components/ui';
import { useRecord } from '@/hooks';
import type { ImportSource } from './importSource';

export function SourceCard({ source, onDiscardFile }: { source: ImportSource; onDiscardFile: () => void }) {
  const { t } = useTranslation();
  const event = useRecord('events', source.eventId);
  return (
    <ListRow
      title={source.file.name}
      details={[event?.name]}
      leading={<IconBox icon="file-excel-2-line" />}
      trailingIcon={<IconButton icon="close-line" label={t('imports.removeFile')} onPress={onDiscardFile} />}
    />
  );
}
