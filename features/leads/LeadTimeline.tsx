import { useTranslation } from 'react-i18next';
import { Button, IconBox, ListRow, Section, Text } from '@/components/ui';
import type { Conversation } from '@/domain/conversations/schema';
import { getStandLabel } from '@/domain/events/schema';
import type { StageMove } from '@/domain/leads/schema';
import { formatMoney } from '@/domain/numbers/formatNumber';
import type { Quotation } from '@/domain/quotations/schema';
import { FollowUpLink } from '@/features/followUps';
import { QuotationBadges } from '@/features/quotations';
import { usePaging, useRecord, useRecordSelector, useStackNavigation } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import { selectTimeline, type TimelineEntry } from './timeline';

const ENTRY_TEST_ID = 'timeline-entry';

function ConversationEntry({ conversation: { id, type, createdAt, userId, standId } }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const navigation = useStackNavigation();
  const author = useRecord('users', userId);
  const stand = useRecord('stands', standId);
  return (
    <ListRow
      testID={ENTRY_TEST_ID}
      title={t('leads.conversationEntry', { type: t(`conversationTypes.${type}`) })}
      details={[formatDayAndTime(createdAt), author?.displayName, stand && getStandLabel(stand)]}
      leading={<IconBox icon="chat-3-line" />}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    />
  );
}

function QuotationEntry({ quotation }: { quotation: Quotation }) {
  const { i18n } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const navigation = useStackNavigation();
  const { id, number, total, currency, createdAt } = quotation;
  return (
    <ListRow
      testID={ENTRY_TEST_ID}
      title={number}
      details={[formatDayAndTime(createdAt), formatMoney(total, currency, i18n.language)]}
      leading={<IconBox icon="file-list-3-line" />}
      badges={<QuotationBadges quotation={quotation} />}
      onPress={() => navigation.navigate('Quotation', { quotationId: id })}
    />
  );
}

function StageMoveEntry({ move: { stage, at, by, reason }, isCreation }: { move: StageMove; isCreation: boolean }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const author = useRecord('users', by);
  const reasonText = Boolean(reason) && (
    <Text selectable variant="small" color="secondaryText">
      {reason}
    </Text>
  );
  return (
    <ListRow
      testID={ENTRY_TEST_ID}
      title={isCreation ? t('leads.created') : t('leads.movedTo', { stage: t(`leadStages.${stage}`) })}
      details={[formatDayAndTime(at), author?.displayName]}
      leading={<IconBox icon="flag-line" tone={stage === 'won' ? 'success' : 'primary'} />}
      badges={reasonText}
    />
  );
}

function TimelineRow({ entry }: { entry: TimelineEntry }) {
  switch (entry.kind) {
    case 'conversation':
      return <ConversationEntry conversation={entry.conversation} />;
    case 'followUp':
      return <FollowUpLink testID={ENTRY_TEST_ID} followUp={entry.followUp} />;
    case 'quotation':
      return <QuotationEntry quotation={entry.quotation} />;
    case 'stageMove':
      return <StageMoveEntry move={entry.move} isCreation={entry.isCreation} />;
  }
}

export function LeadTimeline({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const entries = useRecordSelector(selectTimeline, leadId);
  const { limit, loadMore } = usePaging(leadId);
  return (
    <Section title={t('leads.activity')}>
      {entries.slice(0, limit).map((entry) => (
        <TimelineRow key={entry.id} entry={entry} />
      ))}
      {entries.length > limit && <Button variant="link" label={t('leads.showEarlier')} onPress={loadMore} />}
    </Section>
  );
}
