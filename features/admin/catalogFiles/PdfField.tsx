import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Field, IconBox, ListRow, Stack } from '@/components/ui';
import { catalogFileFieldsSchema } from '@/domain/catalogFiles/schema';
import { createFieldRefusal } from '@/domain/commands/refusal';
import { formatFileSize } from '@/domain/media/formatFileSize';
import { MAX_PDF_MEGABYTES } from '@/domain/media/mediaTypes';
import type { SchemaForm } from '@/hooks';
import type { PickedFile } from '@/services/files/pickFile';
import { useFileImport, type FileKind } from '../common/useFileImport';

/** `pickedFileName` is empty until a file is picked, and is not saved. */
export const catalogFileFormSchema = catalogFileFieldsSchema.extend({ pickedFileName: z.string() });

export type CatalogFileValues = z.infer<typeof catalogFileFormSchema>;

const PDF_FILE_KIND: FileKind = {
  mediaTypes: ['application/pdf'],
  maxMegabytes: MAX_PDF_MEGABYTES,
  async storeFile(mediaFiles, sourceUri) {
    const mediaId = await mediaFiles.add(sourceUri);
    if ((await mediaFiles.detectType(mediaId)) === 'application/pdf') return mediaId;
    await mediaFiles.remove(mediaId);
    throw createFieldRefusal('fileUrl', 'not_a_pdf');
  },
};

function suggestTitle(fileName: string): string {
  return fileName.replace(/\.pdf$/i, '').replaceAll('_', ' ');
}

export function PdfField({ form }: { form: SchemaForm<CatalogFileValues> }) {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'fileUrl' });
  const { value: url, onChange: setUrl } = field;
  const [pickedFileName, sizeBytes] = useWatch({ control: form.control, name: ['pickedFileName', 'sizeBytes'] });

  function setFile(importedUrl: string, file: PickedFile) {
    form.setValue('sizeBytes', file.sizeBytes);
    form.setValue('pickedFileName', file.name);
    if (form.getValues('title') === '') form.setValue('title', suggestTitle(file.name), { shouldValidate: true });
    setUrl(importedUrl);
  }

  const { importFile, isImporting, importError } = useFileImport(PDF_FILE_KIND, setFile);
  return (
    <Field
      label={t('admin.catalogFiles.file')}
      hint={t('admin.catalogFiles.fileHint', { megabytes: MAX_PDF_MEGABYTES })}
      error={importError ?? fieldState.error?.message}
    >
      <Stack gap="sm">
        {url !== '' && (
          <ListRow
            title={pickedFileName || t('admin.catalogFiles.currentFile')}
            details={[formatFileSize(sizeBytes, i18n.language)]}
            leading={<IconBox icon="file-pdf-2-line" />}
          />
        )}
        <Button
          variant="secondary"
          icon="upload-2-line"
          label={t(url ? 'admin.catalogFiles.replace' : 'admin.catalogFiles.choose')}
          isBusy={isImporting}
          onPress={importFile}
        />
      </Stack>
    </Field>
  );
}
