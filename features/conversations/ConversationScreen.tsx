import { useTranslation } from 'react-i18next';
import { HeaderButton } from '@/components/layout';
import { canEditRecord } from '@/domain/access/permissions';
import { PersonCard } from '@/features/people';
import { MissingRecordScreen, Screen } from '@/features/shell';
import { useActor, useRecord } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { ConversationActions, ConversationFollowUps } from './ConversationNextSteps';
import { ConversationSummary } from './ConversationSummary';

export function ConversationScreen({ route, navigation }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const actor = useActor();
  const conversation = useRecord('conversations', route.params.conversationId);
  const person = useRecord('people', conversation?.personId);
  if (!conversation || !person) return <MissingRecordScreen title={t('conversations.detailTitle')} />;

  const canEdit = person.erasedAt === null && canEditRecord(actor, conversation.userId);
  const editButton = canEdit && (
    <HeaderButton
      icon="edit-line"
      label={t('conversations.editTitle')}
      onPress={() => navigation.navigate('EditConversation', route.params)}
    />
  );
  return (
    <Screen title={t('conversations.detailTitle')} actions={editButton}>
      <PersonCard
        person={person}
        details={[person.jobTitle, person.company]}
        onPress={() => navigation.push('Person', { personId: person.id })}
      />
      {person.erasedAt === null && <ConversationActions conversation={conversation} person={person} />}
      <ConversationSummary conversation={conversation} />
      <ConversationFollowUps conversationId={conversation.id} />
    </Screen>
  );
}
