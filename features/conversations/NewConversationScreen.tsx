import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormControl } from '@/components/form';
import { showToast, Toggle } from '@/components/ui';
import { createConversation } from '@/domain/conversations/commands';
import { findLead } from '@/domain/leads/leadRecord';
import { runReading } from '@/domain/records/reading';
import { StepIndicator, useVisitor, VisitorCard, type Visitor } from '@/features/capture';
import { MissingRecordScreen, SaveBar, Screen } from '@/features/shell';
import { useCurrentStand, useDraftForm, useWorkspace } from '@/hooks';
import { createId } from '@/services/ids';
import type { ScreenProps } from '@/types/navigation';
import { ConversationFields, conversationFormSchema } from './ConversationFields';

function NewConversationForm({ visitor }: { visitor: Visitor }) {
  const { t } = useTranslation();
  const { records } = useWorkspace().engine;
  const { event, stand } = useCurrentStand();
  const { personId } = visitor.reference;
  const [hasLead] = useState(() => Boolean(personId && runReading(records, findLead({ eventId: event.id, personId }))));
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
    const id = visitor.capture.captureId;
    // A queued conversation that is being edited keeps the stand at which it was held.
    const standId = records.get('conversations', id)?.standId ?? stand.id;
    const input = {
      ...fields,
      ...visitor.reference,
      id,
      eventId: event.id,
      standId,
      leadId: lead?.isRequested ? lead.id : undefined,
    };
    if (!(await saver.save(createConversation, input, visitor.saveOptions))) return;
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
      <ConversationFields form={form} />
    </Screen>
  );
}

export function NewConversationScreen({ route }: ScreenProps<'NewConversation'>) {
  const { t } = useTranslation();
  const visitor = useVisitor('conversation', route.params);
  return visitor ? <NewConversationForm visitor={visitor} /> : <MissingRecordScreen title={t('conversations.new')} />;
}
