import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Stack, Text } from '@/components/ui';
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

  // The bottom row covers Save and PDF, so it holds the reversible choice, which a repeated tap then hits.
  const buttons = (
    <Stack fill gap="sm">
      <Button label={t('quotations.markAsSent')} onPress={markAsSent} />
      <Button variant="secondary" label={t('quotations.notYet')} onPress={onClose} />
    </Stack>
  );
  return (
    <BottomSheet title={t('quotations.markAsSentTitle')} onClose={onClose} footer={buttons}>
      <Text color="secondaryText">{t('quotations.markAsSentMessage')}</Text>
    </BottomSheet>
  );
}
