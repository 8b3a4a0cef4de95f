import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceSheet, SingleChoiceChips, type Option } from '@/components/ui';
import type { LeadCriteria } from '@/domain/leads/filters';
import { LEAD_STAGES } from '@/domain/leads/schema';
import { matchFields } from '@/domain/records/query';
import { useRecord, useRecords, useRecordSelector } from '@/hooks';
import { selectLeadCounts } from './leadList';

interface FilterProps {
  criteria: LeadCriteria;
  onChange: (patch: Partial<LeadCriteria>) => void;
}

/** Appends to each label the number of leads that choosing it would list. An undefined value stands for all. */
function useCountedOptions<Value extends string>(
  criteria: LeadCriteria,
  field: 'stage' | 'ownerId',
  options: Option<Value | undefined>[],
) {
  const { t } = useTranslation();
  const values = options.map(({ value }) => value);
  const counts = useRecordSelector(selectLeadCounts, criteria, field, values);
  if (!counts) return options;
  return options.map(({ value, label }, index) => ({
    value,
    label: t('common.labelWithTotal', { label, total: counts[index] }),
  }));
}

export function StageFilter({ criteria, onChange }: FilterProps) {
  const { t } = useTranslation();
  const options = useCountedOptions(criteria, 'stage', [
    { value: undefined, label: t('common.all') },
    ...LEAD_STAGES.map((value) => ({ value, label: t(`leadStages.${value}`) })),
  ]);
  return (
    <SingleChoiceChips
      isScrollable
      label={t('leads.stage')}
      options={options}
      value={criteria.stage}
      onChange={(stage) => onChange({ stage })}
    />
  );
}

function OwnerSheet({ criteria, onChange, onClose }: FilterProps & { onClose: () => void }) {
  const { t } = useTranslation();
  // Not the members: a user who has left the event may still own leads.
  const owners = useRecords('users', {
    where: [
      {
        field: 'id',
        joins: { collection: 'leads', field: 'ownerId', where: matchFields({ eventId: criteria.eventId }) },
      },
    ],
    orderBy: { field: 'displayName', direction: 'asc' },
  });
  const options = useCountedOptions(criteria, 'ownerId', [
    { value: undefined, label: t('leads.allOwners') },
    ...owners.map((owner) => ({ value: owner.id, label: owner.displayName })),
  ]);
  return (
    <ChoiceSheet
      title={t('leads.owner')}
      options={options}
      value={criteria.ownerId}
      onChoose={({ value }) => onChange({ ownerId: value })}
      onClose={onClose}
    />
  );
}

export function OwnerFilter(props: FilterProps) {
  const { t } = useTranslation();
  const owner = useRecord('users', props.criteria.ownerId);
  const [isOpen, setIsOpen] = useState(false);
  const label = owner?.displayName ?? t('leads.allOwners');
  return (
    <>
      <Chip
        icon="user-line"
        label={label}
        aria-label={`${t('leads.owner')}: ${label}`}
        isSelected={owner !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OwnerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function OrderToggle({ criteria: { order = 'desc' }, onChange }: FilterProps) {
  const { t } = useTranslation();
  const label = t(`leads.orders.${order}`);
  return (
    <Chip
      icon="arrow-up-down-line"
      label={label}
      aria-label={`${t('leads.lastActivity')}: ${label}`}
      onPress={() => onChange({ order: order === 'desc' ? 'asc' : 'desc' })}
    />
  );
}
