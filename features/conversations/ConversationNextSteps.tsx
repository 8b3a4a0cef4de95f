import { useTranslation } from 'react-i18next';
import { ActionTiles, Section, type TileAction } from '@/components/ui';
import type { Conversation } from '@/domain/conversations/schema';
import { createLead } from '@/domain/leads/commands';
import { buildLeadFilter } from '@/domain/leads/filters';
import { getFullName, type Person } from '@/domain/people/schema';
import { matchFields } from '@/domain/records/query';
import { FollowUpLink } from '@/features/followUps';
import { useActor, useQueueCommand, useRecords, useStackNavigation } from '@/hooks';
import { createId } from '@/services/ids';

export function ConversationActions({ conversation, person }: { conversation: Conversation; person: Person }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queueCommand = useQueueCommand();
  const { id: conversationId, eventId, personId } = conversation;
  const [lead] = useRecords('leads', buildLeadFilter({ eventId, personId }, useActor()));
  const openLead = (leadId: string) => navigation.navigate('Lead', { leadId });

  async function createAndOpenLead() {
    const write = await queueCommand(
      createLead,
      { id: createId(), eventId, personId },
      { subject: getFullName(person) },
    );
    if (write) openLead(write.recordId);
  }

  const actions: TileAction[] = [
    {
      icon: 'calendar-check-line',
      label: t('followUps.create'),
      onPress: () => navigation.navigate('NewFollowUp', { followUpId: createId(), conversationId }),
    },
    {
      icon: 'file-list-3-line',
      label: t('conversations.createQuotation'),
      onPress: () => navigation.navigate('NewQuotation', { captureId: createId(), personId }),
    },
    {
      icon: 'user-star-line',
      label: lead ? t('leads.open') : t('conversations.createLead'),
      onPress: () => (lead ? openLead(lead.id) : createAndOpenLead()),
    },
  ];
  return <ActionTiles actions={actions} />;
}

export function ConversationFollowUps({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const followUps = useRecords('followUps', {
    where: matchFields({ conversationId }),
    orderBy: { field: 'dueAt', direction: 'asc' },
  });
  if (followUps.length === 0) return null;
  return (
    <Section title={t('tabs.followUps')}>
      {followUps.map((followUp) => (
        <FollowUpLink key={followUp.id} followUp={followUp} />
      ))}
    </Section>
  );
}
