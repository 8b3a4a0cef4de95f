import { Mutex } from 'async-mutex';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '@/domain/people/schema';
import { saveQuotation } from '@/domain/quotations/commands';
import { findRecordWithEdit } from '@/domain/quotations/editHistory';
import { getRevisionLabel, type Quotation } from '@/domain/quotations/schema';
import { isSameDocument } from '@/domain/quotations/snapshot';
import { runReading } from '@/domain/records/reading';
import type { Language } from '@/domain/users/schema';
import { getDisplayName } from '@/features/people';
import { showErrorToast, useCurrentStand, useDraftForm, useRecord, useStackNavigation, useWorkspace } from '@/hooks';
import { readInstallationCode } from '@/services/credentials';
import { createId } from '@/services/ids';
import { issueQuotationNumber } from '@/services/quotationNumbers';
import type { CatalogItem, QuotationParams } from '@/types/navigation/quotations';
import { quotationFormSchema, type QuotationFields, type QuotationValues } from './quotationForm';
import { getQuotationDraftKey } from '../quotationDrafts';
import { buildDocument, buildSaveInput, isBaseOutdated, type EditorTarget } from './saveInput';

export interface QuotationEditorProps extends EditorTarget, Partial<CatalogItem> {
  buyer: Person;
  /** Receives the parameters with which to open the saved quotation. */
  onSaved: (params: QuotationParams['Quotation']) => void;
}

function useInitialValues({ quotationId, parent, buyer }: QuotationEditorProps): QuotationValues {
  const { i18n } = useTranslation();
  const { event } = useCurrentStand();
  const stored = useRecord('quotations', quotationId);
  const source = stored ?? parent;
  return {
    personId: buyer.id,
    number: source?.number ?? null,
    baseEditIds: stored?.editIds ?? [],
    shouldRefreshSnapshot: false,
    language: source?.language ?? (i18n.language as Language),
    currency: source?.currency ?? event.currency,
    generalNote: source?.generalNote ?? '',
    sections: source?.sections ?? [],
  };
}

/** Returns a subject that distinguishes the drafts for one buyer. */
function describeDraft(
  values: QuotationValues,
  stored: Quotation | undefined,
  parent: Quotation | undefined,
  t: TFunction,
): string[] {
  if (stored) return [stored.number, t('quotations.revisionLabel', { revision: getRevisionLabel(stored) })];
  if (parent) return [parent.number, t('quotations.newRevision')];
  return values.sections.slice(0, 1).map((section) => section.productName);
}

export function useQuotationForm(props: QuotationEditorProps) {
  const { quotationId, parent, buyer, onSaved } = props;
  const { t } = useTranslation();
  const current = useRecord('quotations', quotationId);
  const navigation = useStackNavigation();
  const { account, drafts, engine } = useWorkspace();
  const { event } = useCurrentStand();
  const [saveLock] = useState(() => new Mutex());
  const subject = getDisplayName(buyer);
  const draftKey = getQuotationDraftKey(quotationId);
  const { form, saver } = useDraftForm({
    schema: quotationFormSchema,
    initialValues: useInitialValues(props),
    draftKey,
    getSubject: (values) => [subject, ...describeDraft(values, current, parent, t)].join(' · '),
  });

  const [isCorrection] = useState(() => Boolean(drafts.find(draftKey)?.replacedWriteId));
  const [hasOutdatedBase, setHasOutdatedBase] = useState(false);
  const isOutdatedNow =
    !isCorrection && current !== undefined && isBaseOutdated(current, form.getValues('baseEditIds'));
  // During a save the record shows that save's own pending result, which is no change by someone else.
  if (saver.status === 'idle' && isOutdatedNow !== hasOutdatedBase) setHasOutdatedBase(isOutdatedNow);

  /** Resolves to the id of the record that holds `fields`, or to null if they were not saved. */
  async function saveFields(fields: QuotationFields): Promise<string | null> {
    const { records } = engine;
    const stored = records.get('quotations', quotationId);
    const today = dayjs().format('YYYY-MM-DD');
    const isReplacingWrite = Boolean(drafts.find(draftKey)?.replacedWriteId);
    const isUnchanged = stored !== undefined && isSameDocument(stored, buildDocument(records, fields, stored, today));
    if (isUnchanged && stored.status !== 'draft' && !isReplacingWrite) {
      await drafts.remove(draftKey);
      return stored.id;
    }

    const installationCode = await readInstallationCode(account.serverUrl);
    // Kept in the form, so that a save which is repeated after a refusal has the same number.
    if (fields.number === null && installationCode !== null) {
      form.setValue('number', await issueQuotationNumber(installationCode, today));
    }
    const editId = createId();
    const input = {
      ...buildSaveInput(records, props, fields, { editId, today, isReplacingWrite }),
      eventId: event.id,
      personId: fields.personId,
      number: form.getValues('number'),
      installationCode,
    };
    const write = await saver.save(saveQuotation, input, { subject });
    // The server may have found a concurrent edit and stored this one as a record of its own.
    return write && (runReading(records, findRecordWithEdit(event.id, editId))?.id ?? write.recordId);
  }

  /** Ignores taps from the first one until the screen closes; validating and numbering precede the saver's own guard. */
  async function submitForm(action?: QuotationParams['Quotation']['action']): Promise<void> {
    if (saveLock.isLocked() || !navigation.isFocused()) return;
    const saveAndOpen = form.handleSubmit(async (fields) => {
      // The draft has the previous personId if the user went back and chose another buyer.
      const savedId = await saveFields({ ...fields, personId: buyer.id }).catch(showErrorToast);
      if (savedId) onSaved({ quotationId: savedId, action });
    });
    await saveLock.runExclusive(() => saveAndOpen());
  }

  return { form, saver, submitForm, hasOutdatedBase };
}
