import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Toggle } from '@/components/ui';
import type { FollowUp } from '@/domain/followUps/schema';
import { MemberSheet, useMemberOptions } from '@/features/members';
import { createStylesHook, spacing } from '@/theme';
import { useFollowUpActions } from './useFollowUpActions';

interface SelectionBarProps {
  /** The follow-ups in the list. A selected id that has left the list is ignored. */
  followUps: FollowUp[];
  selectedIds: string[];
  action: 'reassign' | 'reopen';
  onSelect: (selectedIds: string[]) => void;
  onDone: () => void;
}

export function SelectionBar({ followUps, selectedIds, action, onSelect, onDone }: SelectionBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const memberOptions = useMemberOptions();
  const { reopenAll, reassignAll } = useFollowUpActions();
  const [isChoosingMember, setIsChoosingMember] = useState(false);
  const selection = followUps.filter(({ id }) => selectedIds.includes(id));
  return (
    <Row wrap gap="md" style={styles.bar}>
      <Toggle
        role="checkbox"
        label={t('common.all')}
        value={selection.length > 0 && selection.length === followUps.length}
        onChange={(isChecked) => onSelect(isChecked ? followUps.map(({ id }) => id) : [])}
      />
      <Button
        fill
        label={`${t(`followUps.${action}`)} (${selection.length})`}
        disabled={selection.length === 0}
        onPress={() => (action === 'reopen' ? reopenAll(selection).then(onDone) : setIsChoosingMember(true))}
      />
      {isChoosingMember && (
        <MemberSheet
          title={t('followUps.reassignTitle')}
          options={memberOptions}
          onChoose={(member) => reassignAll(selection, member).then(onDone)}
          onClose={() => setIsChoosingMember(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
