import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormControl } from '@/components/form';
import { Notice, showToast } from '@/components/ui';
import { canManageTeam } from '@/domain/access/permissions';
import { createLead } from '@/domain/leads/commands';
import { buildLeadFilter } from '@/domain/leads/filters';
import { idField } from '@/domain/validation/fields';
import { StepIndicator, useVisitor, VisitorCard, type Visitor } from '@/features/capture';
import { MemberField } from '@/features/members';
import { MissingRecordScreen, SaveBar, Screen } from '@/features/shell';
import {
  reportDraftError,
  useActor,
  useCurrentStand,
  useDraftForm,
  useRecordSelector,
  useStackNavigation,
  useWorkspace,
} from '@/hooks';
import type { LocalReader } from '@/sync/localRecords';
import type { ScreenProps } from '@/types/navigation';

const leadFormSchema = z.object({ ownerId: idField });

/** Ignores `newLeadId`, which is among the records while its write is queued or being edited. */
function selectExistingLeadId(records: LocalReader, eventId: string, personId: string | undefined, newLeadId: string) {
  if (personId === undefined) return undefined;
  const leads = records.find('leads', buildLeadFilter({ eventId, personId }, records.getActor()));
  return leads.find(({ id }) => id !== newLeadId)?.id;
}

function NewLeadForm({ visitor }: { visitor: Visitor }) {
  const { t } = useTranslation();
  const actor = useActor();
  const navigation = useStackNavigation();
  const { engine, drafts } = useWorkspace();
  const { event } = useCurrentStand();
  const id = visitor.capture.captureId;
  const existingLeadId = useRecordSelector(selectExistingLeadId, event.id, visitor.reference.personId, id);
  const { form, saver } = useDraftForm({
    schema: leadFormSchema,
    initialValues: { ownerId: actor.id },
    draftKey: visitor.draftKey,
    getSubject: () => visitor.name,
  });

  function openLead(leadId: string) {
    visitor.completeCapture();
    navigation.navigate('Lead', { leadId });
  }

  async function openExistingLead(leadId: string) {
    await drafts.remove(visitor.draftKey).catch(reportDraftError);
    openLead(leadId);
  }

  const saveLead = form.handleSubmit(async ({ ownerId }) => {
    const input = { ...visitor.reference, id, eventId: event.id, ownerId };
    if (!(await saver.save(createLead, input, visitor.getSaveOptions()))) return;
    // The id becomes an alias when the person turns out to have a lead already.
    const isDuplicate = engine.records.get('aliases', id) !== undefined;
    showToast(isDuplicate ? { tone: 'primary', message: t('errors.lead_exists') } : { message: t('leads.saved') });
    openLead(id);
  });

  const footer = existingLeadId ? (
    <SaveBar saver={saver} label={t('leads.open')} onSave={() => openExistingLead(existingLeadId)} />
  ) : (
    <SaveBar saver={saver} onSave={saveLead} />
  );
  const ownerField = canManageTeam(actor) ? (
    <FormControl form={form} name="ownerId" render={(props) => <MemberField label={t('leads.owner')} {...props} />} />
  ) : (
    <Notice message={t('leads.ownerHint')} />
  );
  return (
    <Screen title={t('leads.new')} actions={<StepIndicator purpose="lead" step={2} />} footer={footer}>
      <VisitorCard visitor={visitor} />
      {existingLeadId ? <Notice message={t('errors.lead_exists')} /> : ownerField}
    </Screen>
  );
}

export function NewLeadScreen({ route }: ScreenProps<'NewLead'>) {
  const { t } = useTranslation();
  const visitor = useVisitor('lead', route.params);
  return visitor ? <NewLeadForm visitor={visitor} /> : <MissingRecordScreen title={t('leads.new')} />;
}
