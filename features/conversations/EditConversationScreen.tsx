import { useTranslation } from 'react-i18next';
import { canEditRecord } from '@/domain/access/permissions';
import { updateConversation } from '@/domain/conversations/commands';
import type { Conversation } from '@/domain/conversations/schema';
import { createPatch } from '@/domain/records/patch';
import { getDisplayName, PersonCard } from '@/features/people';
import { ForbiddenScreen, MissingRecordScreen, SaveBar, Screen } from '@/features/shell';
import { useActor, useDraftForm, useRecord, useStackNavigation } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { ConversationFields, conversationFormSchema } from './ConversationFields';

function EditConversationForm({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id, personId, type, topics, interestAreas, interestNote, generalNote } = conversation;
  const person = useRecord('people', personId);
  const subject = getDisplayName(person);
  const { form, baseValues, saver } = useDraftForm({
    schema: conversationFormSchema,
    initialValues: { type, topics, interestAreas, interestNote, generalNote },
    draftKey: `conversation/${id}`,
    getSubject: () => subject,
  });

  const saveConversation = form.handleSubmit(async (values) => {
    const input = { ...createPatch(baseValues, values), id, baseNotes: baseValues };
    if (await saver.save(updateConversation, input, { subject })) navigation.goBack();
  });

  return (
    <Screen title={t('conversations.editTitle')} footer={<SaveBar saver={saver} onSave={saveConversation} />}>
      <PersonCard person={person} />
      <ConversationFields form={form} />
    </Screen>
  );
}

export function EditConversationScreen({ route }: ScreenProps<'EditConversation'>) {
  const { t } = useTranslation();
  const actor = useActor();
  const conversation = useRecord('conversations', route.params.conversationId);
  if (!conversation) return <MissingRecordScreen title={t('conversations.editTitle')} />;
  if (!canEditRecord(actor, conversation.userId)) return <ForbiddenScreen title={t('conversations.editTitle')} />;
  return <EditConversationForm conversation={conversation} />;
}
