import { SelectField, type Option, type SelectFieldProps } from '@/components/ui';
import { isEventMember } from '@/domain/events/members';
import { foldText } from '@/domain/text/search';
import { useCurrentStand, useRecordSelector } from '@/hooks';
import type { LocalReader } from '@/sync/localRecords';

/** `selectedId` is listed even if that user has left the event, so that a field can show its value. */
function selectMemberOptions(records: LocalReader, eventId: string, selectedId?: string | null): Option[] {
  const event = records.get('events', eventId);
  return records
    .find('users')
    .filter((user) => user.id === selectedId || (event && isEventMember(user, event)))
    .map((user) => ({ value: user.id, label: user.displayName }))
    .sort((left, right) => (foldText(left.label) < foldText(right.label) ? -1 : 1));
}

export function useMemberOptions(selectedId?: string | null): Option[] {
  return useRecordSelector(selectMemberOptions, useCurrentStand().event.id, selectedId);
}

/** Picks a member of the current event in a form. */
export function MemberField(props: Omit<SelectFieldProps<string>, 'options'>) {
  return <SelectField options={useMemberOptions(props.value)} {...props} />;
}
