import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Card, IconBox, ListRowContent, Text } from '@/components/ui';
import type { FairEvent } from '@/domain/events/schema';
import { SPREADSHEET_FORMATS, SPREADSHEET_MEDIA_TYPES, type SpreadsheetFormat } from '@/domain/imports/schema';
import { RequestErrorNotice } from '@/features/shell';
import { useWorkspace } from '@/hooks';
import { shareDownload } from '@/services/files/shareDownload';

const FORMAT_ICONS = { xlsx: 'file-excel-2-line', csv: 'file-list-3-line' } as const;

export function ExportSheet({ event, onClose }: { event: FairEvent; onClose: () => void }) {
  const { t, i18n } = useTranslation();
  const workspace = useWorkspace();
  const download = useMutation({
    async mutationFn(format: SpreadsheetFormat) {
      // The server builds the file, so this device's queued writes are sent first.
      await workspace.syncNow();
      await shareDownload(workspace, `/events/${event.id}/export?format=${format}&language=${i18n.language}`, {
        baseName: `${event.name} ${dayjs().format('YYYY-MM-DD')}`,
        extension: format,
        mediaType: SPREADSHEET_MEDIA_TYPES[format],
      });
    },
  });
  return (
    <BottomSheet
      title={t('exports.title')}
      onClose={onClose}
      errorNotice={download.error && <RequestErrorNotice error={download.error} />}
    >
      {SPREADSHEET_FORMATS.map((format) => (
        <Card key={format}>
          <ListRowContent
            title={t(`exports.${format}.title`)}
            details={[t(`exports.${format}.description`)]}
            leading={<IconBox icon={FORMAT_ICONS[format]} />}
          />
          <Button
            variant="secondary"
            icon="download-2-line"
            label={t(`exports.${format}.action`)}
            isBusy={download.isPending && download.variables === format}
            disabled={download.isPending}
            onPress={() => download.mutate(format)}
          />
        </Card>
      ))}
      <Text variant="caption" color="caption">
        {t('exports.notice')}
      </Text>
    </BottomSheet>
  );
}
