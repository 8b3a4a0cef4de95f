import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui';
import { getFullName } from '@/domain/people/schema';
import { saveQuotation } from '@/domain/quotations/commands';
import type { Quotation } from '@/domain/quotations/schema';
import { useQueueCommand } from '@/hooks';
import { createId } from '@/services/ids';

/** Sends the whole document, so that what the buyer received stays on record even if a colleague edited it meanwhile. */
export function MarkAsSentSheet({ quotation, onClose }: { quotation: Quotation; onClose: () => void }) {
  const { t } = useTranslation();
  const queueCommand = useQueueCommand();

  function markAsSent() {
    onClose();
    return queueCommand(
      saveQuotation,
      { ...quotation, status: 'sent', editId: createId(), baseEditIds: quotation.editIds },
      { subject: getFullName(quotation.buyer) },
    );
  }

  return (
    <ConfirmSheet
      title={t('quotations.markAsSentTitle')}
      message={t('quotations.markAsSentMessage')}
      confirmLabel={t('quotations.markAsSent')}
      cancelLabel={t('quotations.notYet')}
      onConfirm={markAsSent}
      onClose={onClose}
    />
  );
}
