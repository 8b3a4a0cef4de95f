import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceSheet, Row, Toggle } from '@/components/ui';
import { buildFollowUpFilter, type FollowUpCriteria } from '@/domain/followUps/filters';
import { useMemberOptions } from '@/features/members';
import { useRecords } from '@/hooks';
import { useFollowUpActions } from './useFollowUpActions';
import { useOverdueCutoff } from './useOverdue';

interface SelectionBarProps {
  /** The whole list, including the pages that are not loaded. A selected id that has left it is ignored. */
  criteria: FollowUpCriteria;
  selectedIds: string[];
  onSelect: (selectedIds: string[]) => void;
  onDone: () => void;
}

export function SelectionBar({ criteria, selectedIds, onSelect, onDone }: SelectionBarProps) {
  const { t } = useTranslation();
  const memberOptions = useMemberOptions();
  const { reopenAll, reassignAll } = useFollowUpActions();
  const [isChoosingMember, setIsChoosingMember] = useState(false);
  const followUps = useRecords('followUps', buildFollowUpFilter(criteria, useOverdueCutoff()));
  const selectedIdSet = new Set(selectedIds);
  const selection = followUps.filter(({ id }) => selectedIdSet.has(id));
  const action = criteria.status === 'completed' ? 'reopen' : 'reassign';
  return (
    <Row wrap gap="md">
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
        <ChoiceSheet
          title={t('followUps.reassignTitle')}
          options={memberOptions}
          onChoose={(member) => reassignAll(selection, member).then(onDone)}
          onClose={() => setIsChoosingMember(false)}
        />
      )}
    </Row>
  );
}
