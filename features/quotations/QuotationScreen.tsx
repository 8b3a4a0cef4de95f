import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTiles, Button, Card, DetailItem, Notice, Row, Section, type TileAction } from '@/components/ui';
import { canEditRecord } from '@/domain/access/permissions';
import { computeTotals } from '@/domain/quotations/arithmetic';
import { listRevisions } from '@/domain/quotations/revisions';
import type { Quotation } from '@/domain/quotations/schema';
import { runReading } from '@/domain/records/reading';
import { DraftNotice, MissingRecordScreen, Screen } from '@/features/shell';
import { useActor, useOpenDraftForm, useRecord, useRecordSelector } from '@/hooks';
import { createId } from '@/services/ids';
import type { LocalReader } from '@/sync/localRecords';
import type { ScreenProps } from '@/types/navigation';
import { FooterTotal, RoundingRow } from './Amount';
import { MarkAsSentSheet } from './MarkAsSentSheet';
import { useSharePdf } from './pdf/useSharePdf';
import { useQuotationDrafts } from './quotationDrafts';
import { QuotationHeading, RevisionNotice } from './QuotationHeading';
import { RevisionRow } from './QuotationRows';
import { RevisionDifferences } from './RevisionDifferences';
import { SectionSummary } from './SectionSummary';

function selectRevisions(records: LocalReader, quotationId: string): Quotation[] {
  const quotation = records.get('quotations', quotationId);
  return quotation ? runReading(records, listRevisions(quotation)) : [];
}

function QuotationDetails({ quotation, route, navigation }: ScreenProps<'Quotation'> & { quotation: Quotation }) {
  const { t } = useTranslation();
  const { id, status, currency, sections, generalNote } = quotation;
  const actor = useActor();
  const buyer = useRecord('people', quotation.personId);
  const revisions = useRecordSelector(selectRevisions, id);
  const { editDraft, revisionDraft } = useQuotationDrafts(id);
  const openDraftForm = useOpenDraftForm();
  const sharing = useSharePdf();
  /** The state that the user is asked about; a sync may change `quotation` while the share sheet is open. */
  const [quotationToMark, setQuotationToMark] = useState<Quotation>();

  const canRevise = buyer?.erasedAt === null;
  const canEdit = canRevise && status !== 'sent' && canEditRecord(actor, quotation.createdBy);
  const canMarkAsSent = canRevise && status === 'saved';
  const parent = revisions.find((revision) => revision.id === quotation.parentId);
  const otherRevisions = revisions.filter((revision) => revision.id !== id);
  const openRevision = (revision: Quotation) => navigation.setParams({ quotationId: revision.id });
  const sharePdf = () => sharing.mutate(id, { onSuccess: (shared) => canMarkAsSent && setQuotationToMark(shared) });

  function openRevisionForm() {
    if (revisionDraft) openDraftForm(revisionDraft.route);
    else navigation.navigate('ReviseQuotation', { quotationId: createId(), parentId: id });
  }

  const { action } = route.params;
  const runRequestedAction = useEffectEvent(() => {
    navigation.setParams({ action: undefined });
    sharePdf();
  });
  useEffect(() => {
    if (action === 'share') runRequestedAction();
  }, [action]);

  const actions: (TileAction | false)[] = [
    canEdit && {
      icon: 'edit-line',
      label: t('common.edit'),
      onPress: () => navigation.navigate('EditQuotation', { quotationId: id }),
    },
    canRevise && {
      icon: 'file-copy-line',
      label: t('quotations.revise'),
      onPress: openRevisionForm,
    },
    canMarkAsSent && {
      icon: 'send-plane-line',
      label: t('quotations.markAsSent'),
      onPress: () => setQuotationToMark(quotation),
    },
  ];
  const footer = (
    <Row wrap gap="md">
      <FooterTotal amount={quotation.total} currency={currency} />
      {status !== 'draft' && (
        <Button fill icon="share-2-line" label={t('quotations.pdf')} isBusy={sharing.isPending} onPress={sharePdf} />
      )}
    </Row>
  );
  return (
    <Screen title={quotation.number} footer={footer}>
      <RevisionNotice quotation={quotation} revisions={revisions} onOpen={openRevision} />
      {status === 'draft' && <Notice message={t('quotations.draftMessage')} />}
      {editDraft && <DraftNotice draft={editDraft} message={t('quotations.unsavedEdit')} />}
      {revisionDraft && <DraftNotice draft={revisionDraft} message={t('quotations.unsavedRevision')} />}
      <QuotationHeading quotation={quotation} />
      <ActionTiles actions={actions.filter((tile) => tile !== false)} />
      {parent && <RevisionDifferences quotation={quotation} parent={parent} />}
      {sections.map((section, index) => (
        <SectionSummary key={index} section={section} currency={currency} />
      ))}
      <RoundingRow amount={computeTotals(sections).rounding} currency={currency} />
      {generalNote !== '' && (
        <Card>
          <DetailItem label={t('quotations.generalNote')}>{generalNote}</DetailItem>
        </Card>
      )}
      {otherRevisions.length > 0 && (
        <Section title={t('quotations.otherRevisions')}>
          {otherRevisions.map((revision) => (
            <RevisionRow key={revision.id} quotation={revision} onPress={() => openRevision(revision)} />
          ))}
        </Section>
      )}
      {quotationToMark && <MarkAsSentSheet quotation={quotationToMark} onClose={() => setQuotationToMark(undefined)} />}
    </Screen>
  );
}

export function QuotationScreen(props: ScreenProps<'Quotation'>) {
  const { t } = useTranslation();
  const quotation = useRecord('quotations', props.route.params.quotationId);
  if (!quotation) return <MissingRecordScreen title={t('quotations.quotation')} />;
  return <QuotationDetails key={quotation.id} quotation={quotation} {...props} />;
}
