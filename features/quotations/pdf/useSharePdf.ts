import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/ui';
import type { Quotation } from '@/domain/quotations/schema';
import { requireRecord, runReading } from '@/domain/records/reading';
import { useWorkspace } from '@/hooks';
import { i18n } from '@/i18n';
import { sharePdf } from '@/services/printing/sharePdf';
import { loadFonts } from './fonts';
import { loadLogo } from './logo';
import { renderQuotation } from './renderQuotation';

/** The mutation's `data` is the quotation as it was shared. */
export function useSharePdf() {
  const workspace = useWorkspace();

  async function shareQuotation(quotationId: string): Promise<Quotation> {
    // Read here, because right after a save a screen may not have rendered the new state yet.
    const quotation = runReading(workspace.engine.records, requireRecord('quotations', quotationId));
    const [fonts, logoDataUri] = await Promise.all([
      loadFonts(JSON.stringify(quotation)),
      loadLogo(workspace, quotation.seller.logoUrl),
    ]);
    await sharePdf(renderQuotation(quotation, { fonts, logoDataUri }, i18n.getFixedT(quotation.language)));
    return quotation;
  }

  return useMutation({
    mutationFn: shareQuotation,
    onError: () => showToast({ tone: 'error', message: i18n.t('quotations.pdfFailed') }),
  });
}
