import { useTranslation } from 'react-i18next';
import { FormControl, FormTextField } from '@/components/form';
import { DetailItem, Toggle } from '@/components/ui';
import { createCatalogFile, updateCatalogFile } from '@/domain/catalogFiles/commands';
import type { CatalogFile } from '@/domain/catalogFiles/schema';
import type { FairEvent } from '@/domain/events/schema';
import { createPatch } from '@/domain/records/patch';
import { MissingRecordScreen } from '@/features/shell';
import { useDraftForm, useRecord } from '@/hooks';
import type { RootParams, ScreenProps } from '@/types/navigation';
import { FormScreen } from '../common/FormScreen';
import { listPickedMediaIds } from '../common/useFileImport';
import { catalogFileFormSchema, PdfField, type CatalogFileValues } from './PdfField';

type CatalogFileFormProps = RootParams['AdminCatalogFileForm'] & { event: FairEvent; file?: CatalogFile };

function CatalogFileForm({ catalogFileId: id, mode, event, file }: CatalogFileFormProps) {
  const { t } = useTranslation();
  const isNew = mode === 'new';
  const { form, baseValues, saver } = useDraftForm({
    schema: catalogFileFormSchema,
    initialValues: {
      title: file?.title ?? '',
      fileUrl: file?.fileUrl ?? '',
      sizeBytes: file?.sizeBytes ?? 0,
      active: file?.active ?? true,
      pickedFileName: '',
    },
    draftKey: `catalogFile/${id}/${mode}`,
    getSubject: (values) => values.title,
  });

  function saveFile(values: CatalogFileValues) {
    const mediaIds = listPickedMediaIds({ url: values.fileUrl, baseUrl: baseValues.fileUrl });
    const options = { subject: values.title, mediaIds };
    return isNew
      ? saver.save(createCatalogFile, { ...values, id, eventId: event.id }, options)
      : saver.save(updateCatalogFile, { ...createPatch(baseValues, values), id }, options);
  }

  return (
    <FormScreen
      title={t(isNew ? 'admin.catalogFiles.new' : 'admin.catalogFiles.edit')}
      form={form}
      saver={saver}
      onSave={saveFile}
    >
      <DetailItem label={t('stand.event')}>{event.name}</DetailItem>
      <PdfField form={form} />
      <FormTextField form={form} name="title" label={t('admin.catalogFiles.fileTitle')} />
      <FormControl
        form={form}
        name="active"
        render={(props) => (
          <Toggle label={t('admin.catalogFiles.active')} description={t('admin.catalogFiles.activeHint')} {...props} />
        )}
      />
    </FormScreen>
  );
}

export function CatalogFileFormScreen({ route: { params } }: ScreenProps<'AdminCatalogFileForm'>) {
  const { t } = useTranslation();
  const event = useRecord('events', params.eventId);
  const file = useRecord('catalogFiles', params.catalogFileId);
  if (!event || (!file && params.mode !== 'new')) return <MissingRecordScreen title={t('admin.catalogFiles.title')} />;
  return <CatalogFileForm {...params} event={event} file={file} />;
}
