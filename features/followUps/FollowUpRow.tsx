import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, IconBox, ListRowContent, Stack, Touchable } from '@/components/ui';
import { getDisplayName } from '@/features/people';
import { SyncBadge } from '@/features/shell';
import { useStackNavigation } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import { spacing } from '@/theme';
import type { FollowUpRowData } from './followUpList';
import { STATUS_TONES, StatusBadge } from './StatusBadge';
import { useFollowUpActions } from './useFollowUpActions';
import { useFollowUpStatus } from './useOverdue';

function RowContent({ row: { followUp, person, colleagueName, syncState } }: { row: FollowUpRowData }) {
  const { formatTime } = useDateFormatter();
  const status = useFollowUpStatus(followUp);
  const badges = (status === 'overdue' || colleagueName !== undefined || syncState !== 'synced') && (
    <>
      {status === 'overdue' && <StatusBadge followUp={followUp} />}
      {colleagueName !== undefined && <Badge tone="neutral" icon="user-line" label={colleagueName} />}
      <SyncBadge state={syncState} />
    </>
  );
  return (
    <ListRowContent
      title={followUp.title}
      details={person && [getDisplayName(person), person.company]}
      trailing={<Badge tone={STATUS_TONES[status]} label={formatTime(followUp.completedAt ?? followUp.dueAt)} />}
      badges={badges}
    />
  );
}

export function FollowUpRow({ row }: { row: FollowUpRowData }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { completeWithUndo } = useFollowUpActions();
  const { followUp, canComplete } = row;
  return (
    <Card testID="follow-up-row" style={styles.card}>
      {canComplete ? (
        <Touchable
          aria-label={t('followUps.completeNamed', { title: followUp.title })}
          style={styles.leading}
          onPress={() => completeWithUndo(followUp)}
        >
          <IconBox icon="checkbox-blank-circle-line" />
        </Touchable>
      ) : (
        <Stack style={styles.leading}>
          {followUp.status === 'completed' ? (
            <IconBox icon="check-line" tone="success" />
          ) : (
            <IconBox icon="lock-line" tone="neutral" />
          )}
        </Stack>
      )}
      <Touchable style={styles.content} onPress={() => navigation.navigate('FollowUp', { followUpId: followUp.id })}>
        <RowContent row={row} />
      </Touchable>
    </Card>
  );
}

interface SelectableRowProps {
  row: FollowUpRowData;
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectableFollowUpRow({ row, isSelected, onToggle }: SelectableRowProps) {
  return (
    <Card testID="follow-up-row" style={styles.card}>
      <Touchable role="checkbox" aria-checked={isSelected} style={styles.checkbox} onPress={onToggle}>
        <Stack style={styles.leading}>
          <Icon
            name={isSelected ? 'checkbox-fill' : 'checkbox-blank-line'}
            size={24}
            color={isSelected ? 'primary' : 'fieldBorder'}
          />
        </Stack>
        <Stack style={styles.content}>
          <RowContent row={row} />
        </Stack>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The padding belongs to the two touch areas, so that they cover the whole card.
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  checkbox: { flex: 1, flexDirection: 'row' },
  leading: { width: 60, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.md },
  content: { flex: 1, justifyContent: 'center', paddingVertical: spacing.md, paddingRight: spacing.md },
});
