import { useTranslation } from 'react-i18next';
import { Card, DetailItem } from '@/components/ui';
import { formatPhone } from '@/domain/people/phone';
import type { ContactField, Person } from '@/domain/people/schema';
import { getCountryName } from '@/i18n/countries';

const DISPLAYED_FIELDS = ['email', 'phone', 'country'] as const;

export function formatContactValue(field: ContactField, value: string | null, language: string): string {
  if (value === null) return '';
  if (field === 'country') return getCountryName(value, language);
  return field === 'phone' ? formatPhone(value) : value;
}

export function ContactDetails({ person }: { person: Person }) {
  const { t, i18n } = useTranslation();
  const alternateLines = person.alternateValues.map(
    ({ field, value }) => `${t(`person.fields.${field}`)}: ${formatContactValue(field, value, i18n.language)}`,
  );
  return (
    <Card>
      {DISPLAYED_FIELDS.map((field) => (
        <DetailItem key={field} label={t(`person.fields.${field}`)}>
          {formatContactValue(field, person[field], i18n.language)}
        </DetailItem>
      ))}
      <DetailItem label={t('person.alternateValues')}>{alternateLines.join('\n')}</DetailItem>
    </Card>
  );
}
