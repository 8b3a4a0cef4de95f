import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconBox, ListRowContent, Row } from '@/components/ui';
import {
  SPREADSHEET_FORMATS,
  SPREADSHEET_MEDIA_TYPES,
  type ImportKind,
  type SpreadsheetFormat,
} from '@/domain/imports/schema';
import { showErrorToast, useWorkspace } from '@/hooks';
import { shareDownload } from '@/services/files/shareDownload';

const FORMAT_NAMES = { xlsx: 'Excel', csv: 'CSV' };

export function SampleFileCard({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const download = useMutation({
    mutationFn: (format: SpreadsheetFormat) =>
      shareDownload(workspace, `/imports/${kind}/sample?format=${format}`, {
        baseName: t(`imports.${kind}.sheetName`),
        extension: format,
        mediaType: SPREADSHEET_MEDIA_TYPES[format],
      }),
    onError: showErrorToast,
  });
  return (
    <Card>
      <ListRowContent
        title={t('imports.sampleTitle')}
        details={[t('imports.sampleMessage')]}
        leading={<IconBox icon="table-line" />}
      />
      <Row wrap gap="md">
        {SPREADSHEET_FORMATS.map((format) => (
          <Button
            key={format}
            fill
            variant="secondary"
            icon="download-2-line"
            label={FORMAT_NAMES[format]}
            aria-label={t('imports.downloadSample', { formatName: FORMAT_NAMES[format] })}
            isBusy={download.isPending && download.variables === format}
            onPress={() => download.mutate(format)}
          />
        ))}
      </Row>
    </Card>
  );
}
