import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenDuringSearch } from '@/components/layout';
import { CardList, EmptyState, FloatingButton, NoMatchesState, SearchField, SingleChoiceChips } from '@/components/ui';
import { CONVERSATION_TYPES, type ConversationType } from '@/domain/conversations/schema';
import { useStartCapture } from '@/features/capture';
import { DraftNotices, LoadedGate, TabScreen } from '@/features/shell';
import { useCurrentStand, useOwnCreation, usePaging, useRecordSelector } from '@/hooks';
import { selectConversationList } from './conversationList';
import { ConversationRow, DayHeading } from './ConversationRow';

function EmptyList({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useTranslation();
  return (
    <LoadedGate>
      {isFiltered ? (
        <NoMatchesState />
      ) : (
        <EmptyState
          icon="chat-3-line"
          title={t('conversations.emptyTitle')}
          message={t('conversations.emptyMessage')}
        />
      )}
    </LoadedGate>
  );
}

export function ConversationListScreen() {
  const { t } = useTranslation();
  const { event, stand } = useCurrentStand();
  const startCapture = useStartCapture('conversation');
  const [query, setQuery] = useState('');
  const [type, setType] = useState<ConversationType>();
  const criteria = { eventId: event.id, standId: stand.id, type, q: query };
  const createdId = useOwnCreation('conversations', () => {
    setQuery('');
    setType(undefined);
  });
  const paging = usePaging({ criteria, createdId });
  const items = useRecordSelector(selectConversationList, criteria, paging.limit);

  const typeOptions = CONVERSATION_TYPES.map((value) => ({ value, label: t(`conversationTypes.${value}`) }));
  const toolbar = (
    <>
      <SearchField placeholder={t('conversations.searchPlaceholder')} value={query} onChange={setQuery} />
      <HiddenDuringSearch query={query}>
        <SingleChoiceChips
          isScrollable
          label={t('conversations.type')}
          options={[{ value: undefined, label: t('common.all') }, ...typeOptions]}
          value={type}
          onChange={setType}
        />
      </HiddenDuringSearch>
    </>
  );
  return (
    <TabScreen title={t('conversations.title')} layout="fill" toolbar={toolbar}>
      <HiddenDuringSearch query={query}>
        <FloatingButton label={t('conversations.new')} onPress={startCapture} />
      </HiddenDuringSearch>
      <CardList
        data={items}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => (item.kind === 'day' ? <DayHeading day={item} /> : <ConversationRow row={item} />)}
        paging={paging}
        ListHeaderComponent={
          <DraftNotices routeNames={['NewPerson', 'NewConversation', 'EditConversation', 'EditPerson']} />
        }
        ListEmptyComponent={<EmptyList isFiltered={query !== '' || type !== undefined} />}
      />
    </TabScreen>
  );
}
