import { Avatar, ListRow, type ListRowProps } from '@/components/ui';
import { getFullName, type Person } from '@/domain/people/schema';
import { i18n } from '@/i18n';

type PersonSummary = Pick<Person, 'firstName' | 'lastName' | 'company'>;

/** An erased person has no name; a missing one has not been downloaded yet. */
export function getDisplayName(person: PersonSummary | undefined): string {
  return person ? getFullName(person) || i18n.t('person.erased') : '…';
}

/** A row with a person's initials, name and company. */
export function PersonCard({ person, ...props }: Omit<ListRowProps, 'title'> & { person: PersonSummary | undefined }) {
  const name = getDisplayName(person);
  return <ListRow title={name} details={[person?.company]} leading={<Avatar name={name} />} {...props} />;
}
