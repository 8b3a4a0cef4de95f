import { useTranslation } from 'react-i18next';
import { FormControl } from '@/components/form';
import { Card, Toggle } from '@/components/ui';
import { isSameDocument } from '@/domain/quotations/snapshot';
import { useRecordSelector } from '@/hooks';
import type { LocalReader } from '@/sync/localRecords';
import type { QuotationForm } from './quotationForm';
import { readCurrentSnapshot } from './saveInput';

function selectIsSnapshotOutdated(records: LocalReader, quotationId: string): boolean {
  const stored = records.get('quotations', quotationId);
  return stored !== undefined && !isSameDocument(stored, { ...stored, ...readCurrentSnapshot(records, stored) });
}

/** A saved quotation keeps its buyer and letterhead. When those have changed since, the user may take them over. */
export function SnapshotToggle({ form, quotationId }: { form: QuotationForm; quotationId: string }) {
  const { t } = useTranslation();
  const isOutdated = useRecordSelector(selectIsSnapshotOutdated, quotationId);
  if (!isOutdated) return null;
  return (
    <Card>
      <FormControl
        form={form}
        name="shouldRefreshSnapshot"
        render={(props) => (
          <Toggle label={t('quotations.refreshSnapshot')} description={t('quotations.snapshotOutdated')} {...props} />
        )}
      />
    </Card>
  );
}
