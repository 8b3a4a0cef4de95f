import { useTranslation } from 'react-i18next';
import { SearchSelectField, type Option } from '@/components/ui';
import { buildEventFilter } from '@/domain/events/filters';
import { isEventMember } from '@/domain/events/members';
import { buildUserFilter } from '@/domain/users/filters';
import { useRecord, useRecords, useWorkspace } from '@/hooks';

export const NO_SUCCESSOR = '';

interface SuccessorFieldProps {
  predecessorId: string;
  /** The events of the work that is handed over. */
  eventIds: string[];
  value: string;
  onChange: (successorId: string) => void;
}

export function SuccessorField({ predecessorId, eventIds, value, onChange }: SuccessorFieldProps) {
  const { t } = useTranslation();
  const { records } = useWorkspace().engine;
  const successor = useRecord('users', value);
  const joinedEventNames = useRecords('events', buildEventFilter({ eventIds, includeArchived: true }))
    .filter((event) => successor && !isEventMember(successor, event))
    .map((event) => event.name)
    .join(', ');
  const nobodyOption = { value: NO_SUCCESSOR, label: t('accounts.workload.nobody') };

  function searchOptions(query: string): Option[] {
    const options = records
      .find('users', buildUserFilter({ q: query }))
      .filter((user) => user.id !== predecessorId && user.status !== 'disabled')
      .map((user) => ({ value: user.id, label: user.displayName }));
    return query === '' ? [nobodyOption, ...options] : options;
  }

  return (
    <SearchSelectField
      label={t('accounts.workload.successor')}
      hint={joinedEventNames && t('accounts.workload.joinsEvents', { events: joinedEventNames })}
      value={value}
      valueLabel={successor?.displayName ?? nobodyOption.label}
      searchOptions={searchOptions}
      onChange={onChange}
    />
  );
}
