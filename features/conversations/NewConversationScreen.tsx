import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormControl } from '@/components/form';
import { Notice, showToast, Toggle } from '@/components/ui';
import { createConversation } from '@/domain/conversations/commands';
import { getStandLabel } from '@/domain/events/schema';
import { findLead } from '@/domain/leads/leadRecord';
import { runReading } from '@/domain/records/reading';
import { StepIndicator, useVisitor, VisitorCard, type Visitor } from '@/features/capture';
import { MissingRecordScreen, SaveBar, Screen } from '@/features/shell';
import { useCurrentStand, useDraftForm, useObservableSelector, useRecord, useWorkspace } from '@/hooks';
import { createId } from '@/services/ids';
import type { ScreenProps } from '@/types/navigation';
import { ConversationFields, conversationFormSchema } from './ConversationFields';

function OtherStandNotice({ standId }: { standId: string }) {
  const { t } = useTranslation();
  const stand = useRecord('stands', standId);
  return (
    stand && <Notice icon="map-pin-line" message={t('conversations.otherStand', { stand: getStandLabel(stand) })} />
  );
}

function NewConversationForm({ visitor }: { visitor: Visitor }) {
  const { t } = useTranslation();
  const { engine, drafts } = useWorkspace();
  const { event, stand } = useCurrentStand();
  const standId = useObservableSelector(drafts.all, () => drafts.find(visitor.draftKey)?.standId ?? stand.id);
  const { personId } = visitor.reference;
  const [hasLead] = useState(() =>
    Boolean(personId && runReading(engine.records, findLead({ eventId: event.id, personId }))),
  );
  const { form, saver } = useDraftForm({
    schema: conversationFormSchema,
    initialValues: {
      type: 'sales',
      topics: [],
      interestAreas: [],
      interestNote: '',
      generalNote: '',
      lead: { id: createId(), isRequested: !hasLead },
    },
    draftKey: visitor.draftKey,
    getSubject: () => visitor.name,
  });

  const saveConversation = form.handleSubmit(async ({ lead, ...fields }) => {
    const input = {
      ...fields,
      ...visitor.reference,
      id: visitor.capture.captureId,
      eventId: event.id,
      standId,
      leadId: lead?.isRequested ? lead.id : undefined,
    };
    if (!(await saver.save(createConversation, input, visitor.getSaveOptions()))) return;
    showToast({ message: t('conversations.saved') });
    visitor.completeCapture();
  });

  const footer = (
    <SaveBar saver={saver} onSave={saveConversation}>
      {!hasLead && (
        <FormControl
          form={form}
          name="lead.isRequested"
          render={(props) => <Toggle label={t('conversations.createLead')} {...props} />}
        />
      )}
    </SaveBar>
  );
  return (
    <Screen
      title={t('conversations.newTitle')}
      actions={<StepIndicator purpose="conversation" step={2} />}
      footer={footer}
    >
      <VisitorCard visitor={visitor} />
      {standId !== stand.id && <OtherStandNotice standId={standId} />}
      <ConversationFields form={form} />
    </Screen>
  );
}

export function NewConversationScreen({ route }: ScreenProps<'NewConversation'>) {
  const { t } = useTranslation();
  const visitor = useVisitor('conversation', route.params);
  return visitor ? <NewConversationForm visitor={visitor} /> : <MissingRecordScreen title={t('conversations.new')} />;
}
