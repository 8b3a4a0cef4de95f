import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Field, IconButton, TextField } from '@/components/ui';
import { buildConversationFilter } from '@/domain/conversations/filters';
import { deduplicateTopics, MAX_TOPIC_LENGTH } from '@/domain/conversations/schema';
import { haveSameSpelling } from '@/domain/text/search';
import { useCurrentStand, useWorkspace } from '@/hooks';
import type { LocalReader } from '@/sync/localRecords';

const MAX_SUGGESTION_COUNT = 8;
const SAMPLED_CONVERSATION_COUNT = 500;

/** The topics used most in the event's recent conversations. */
function listTopicSuggestions(records: LocalReader, eventId: string): string[] {
  const conversations = records.find('conversations', {
    ...buildConversationFilter({ eventId }),
    limit: SAMPLED_CONVERSATION_COUNT,
  });
  const countsByTopic = new Map<string, number>();
  for (const topic of conversations.flatMap(({ topics }) => topics))
    countsByTopic.set(topic, (countsByTopic.get(topic) ?? 0) + 1);
  const rankedTopics = [...countsByTopic]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([topic]) => topic);
  return deduplicateTopics(rankedTopics).slice(0, MAX_SUGGESTION_COUNT);
}

interface TopicsFieldProps {
  value: string[];
  onChange: (topics: string[]) => void;
  error?: string;
}

export function TopicsField({ value, onChange, error }: TopicsFieldProps) {
  const { t } = useTranslation();
  const { records } = useWorkspace().engine;
  const { event } = useCurrentStand();
  // Read once, so that a colleague's write never moves a chip under the user's thumb.
  const [suggestions] = useState(() => listTopicSuggestions(records, event.id));
  const [typedTopic, setTypedTopic] = useState<string | null>(null);
  // The topic being typed is the last element of `value`, so it is saved even if it is never confirmed.
  const chosenTopics = typedTopic?.trim() ? value.slice(0, -1) : value;
  const isChosen = (topic: string) => chosenTopics.some((chosen) => haveSameSpelling(chosen, topic));

  function updateTopics(topics: string[], text: string | null) {
    setTypedTopic(text);
    onChange(text?.trim() ? [...topics, text.trim()] : topics);
  }

  function toggleTopic(topic: string) {
    updateTopics(
      isChosen(topic) ? chosenTopics.filter((chosen) => !haveSameSpelling(chosen, topic)) : [...chosenTopics, topic],
      typedTopic,
    );
  }

  return (
    <Field label={t('conversations.topics')} error={error}>
      <ChipRow label={t('conversations.topics')}>
        {deduplicateTopics([...suggestions, ...chosenTopics]).map((topic) => (
          <Chip
            key={topic}
            role="checkbox"
            label={topic}
            isSelected={isChosen(topic)}
            onPress={() => toggleTopic(topic)}
          />
        ))}
        {typedTopic === null && (
          <Chip
            icon="add-line"
            label={t('common.add')}
            aria-label={t('conversations.addTopic')}
            onPress={() => setTypedTopic('')}
          />
        )}
      </ChipRow>
      {typedTopic !== null && (
        <TextField
          autoFocus
          isLabelHidden
          label={t('conversations.newTopic')}
          placeholder={t('conversations.newTopic')}
          maxLength={MAX_TOPIC_LENGTH}
          enterKeyHint="done"
          value={typedTopic}
          onChangeText={(text) => updateTopics(chosenTopics, text)}
          onSubmitEditing={() => setTypedTopic(null)}
          trailing={
            <IconButton
              icon="check-line"
              color="primary"
              label={t('conversations.addTopic')}
              onPress={() => setTypedTopic(null)}
            />
          }
        />
      )}
    </Field>
  );
}
