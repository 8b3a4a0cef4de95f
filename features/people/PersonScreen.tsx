import { useTranslation } from 'react-i18next';
import { IconBox, ListRow, Section, Text } from '@/components/ui';
import { buildConversationFilter } from '@/domain/conversations/filters';
import type { Conversation } from '@/domain/conversations/schema';
import type { Person } from '@/domain/people/schema';
import { MissingRecordScreen, Screen, SyncBadge, useSyncState } from '@/features/shell';
import { useCurrentStand, useRecord, useRecords, useStackNavigation } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import type { ScreenProps } from '@/types/navigation';
import { CardPhoto } from './CardPhoto';
import { ContactActions } from './ContactActions';
import { ContactDetails } from './ContactDetails';
import { LeadLink } from './LeadLink';
import { PersonCard } from './PersonCard';
import { PrivacySection } from './PrivacySection';
import { ShareContactButton } from './ShareContactButton';

function ConversationLink({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const navigation = useStackNavigation();
  const author = useRecord('users', conversation.userId);
  return (
    <ListRow
      title={t(`conversationTypes.${conversation.type}`)}
      details={[formatDayAndTime(conversation.createdAt), author?.displayName]}
      leading={<IconBox icon="chat-3-line" />}
      onPress={() => navigation.push('Conversation', { conversationId: conversation.id })}
    />
  );
}

function PersonDetails({ person }: { person: Person }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { event } = useCurrentStand();
  const syncState = useSyncState('people', person.id);
  const conversations = useRecords(
    'conversations',
    buildConversationFilter({ eventId: event.id, personId: person.id }),
  );
  const editAction = {
    icon: 'edit-line',
    label: t('common.edit'),
    onPress: () => navigation.navigate('EditPerson', { personId: person.id }),
  } as const;
  return (
    <Screen title={t('person.title')} actions={<ShareContactButton person={person} />}>
      <PersonCard
        person={person}
        details={[person.jobTitle, person.company]}
        badges={syncState !== 'synced' && <SyncBadge state={syncState} />}
      />
      {person.erasedAt === null && (
        <>
          <ContactActions person={person} extraActions={[editAction]} />
          <ContactDetails person={person} />
          {person.cardImageUrl !== null && (
            <Section title={t('person.businessCard')}>
              <CardPhoto url={person.cardImageUrl} />
            </Section>
          )}
        </>
      )}
      <LeadLink eventId={event.id} personId={person.id} />
      <Section title={t('conversations.title')}>
        {conversations.length === 0 && <Text color="caption">{t('person.noConversations')}</Text>}
        {conversations.map((conversation) => (
          <ConversationLink key={conversation.id} conversation={conversation} />
        ))}
      </Section>
      {person.erasedAt === null && <PrivacySection person={person} />}
    </Screen>
  );
}

export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { t } = useTranslation();
  const person = useRecord('people', route.params.personId);
  return person ? <PersonDetails person={person} /> : <MissingRecordScreen title={t('person.title')} />;
}
