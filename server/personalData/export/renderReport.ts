import { CONTACT_FIELDS, type Person } from '@/domain/people/schema';
import { listFieldValues } from '@/domain/people/identity';
import { getRevisionLabel } from '@/domain/quotations/schema';
import type { Language } from '@/domain/users/schema';
import { getTranslator } from '../../http/translation';
import type { PersonalData } from './collectPersonalData';

/** A locale key and its value. A field with an empty value is left out. */
type Field = [labelKey: string, value: string];

function formatTime(instant: string, language: Language, timeZone = 'UTC'): string {
  return new Date(instant).toLocaleString(language, { dateStyle: 'long', timeStyle: 'long', timeZone });
}

function renderBlock(heading: string, fields: Field[], language: Language): string {
  const t = getTranslator(language);
  const lines = fields
    .filter(([, value]) => value !== '')
    .map(([labelKey, value]) => `  ${t(labelKey)}: ${value.replaceAll('\n', '\n    ')}`);
  return [heading, ...lines].join('\n');
}

function renderPerson(person: Person, language: Language): string {
  const t = getTranslator(language);
  const describeAttestation = (attestation: Person['privacyNotice']) =>
    attestation ? formatTime(attestation.at, language) : t('consent.notRecorded');
  const fields: Field[] = [
    ...CONTACT_FIELDS.map((field): Field => [`person.fields.${field}`, listFieldValues(person, field).join(', ')]),
    ['personalData.report.recordedAt', formatTime(person.createdAt, language)],
    ['personalData.report.source', t(`personalData.sources.${person.source}`)],
    ['consent.notice', describeAttestation(person.privacyNotice)],
    ['consent.marketing', describeAttestation(person.marketingConsent)],
  ];
  return renderBlock(t('person.title'), fields, language);
}

function renderEvent(event: PersonalData['events'][number], data: PersonalData, language: Language): string[] {
  const t = getTranslator(language);
  const isInEvent = ({ eventId }: { eventId: string }) => eventId === event.id;
  const formatEventTime = (instant: string) => formatTime(instant, language, event.timeZone);
  const renderRecord = (kind: string, { createdAt }: { createdAt: string }, fields: Field[]) =>
    renderBlock(`${t(`personalData.report.${kind}`)}, ${formatEventTime(createdAt)}`, fields, language);

  const badgeIds = data.attendances.filter(isInEvent).flatMap((attendance) => attendance.badgeIds);
  const conversations = data.conversations.filter(isInEvent).map((conversation) =>
    renderRecord('conversation', conversation, [
      ['conversations.type', t(`conversationTypes.${conversation.type}`)],
      ['conversations.interestAreas', conversation.interestAreas.map((area) => t(`interestAreas.${area}`)).join(', ')],
      ['conversations.topics', conversation.topics.join(', ')],
      ['conversations.interestNote', conversation.interestNote],
      ['conversations.generalNote', conversation.generalNote],
    ]),
  );
  const leads = data.leads.filter(isInEvent).map((lead) => {
    const moves = lead.stageHistory.map(({ stage, at, reason }): Field => [
      `leadStages.${stage}`,
      [formatEventTime(at), reason].filter(Boolean).join('\n'),
    ]);
    return renderRecord('lead', lead, moves);
  });
  const followUps = data.followUps.filter(isInEvent).map((followUp) =>
    renderRecord('followUp', followUp, [
      ['personalData.report.subject', followUp.title],
      ['personalData.report.dueAt', formatEventTime(followUp.dueAt)],
      ['personalData.report.note', followUp.note],
    ]),
  );
  const quotations = data.quotations.filter(isInEvent).map((quotation) => {
    const { number, sections, total, currency, generalNote } = quotation;
    return renderRecord('quotation', quotation, [
      ['personalData.report.number', `${number} / ${getRevisionLabel(quotation)}`],
      ['personalData.report.status', t(`quotationStatuses.${quotation.status}`)],
      ['personalData.report.products', sections.map(({ productName }) => productName).join(', ')],
      ['personalData.report.total', total.toLocaleString(language, { style: 'currency', currency })],
      ['personalData.report.note', generalNote],
    ]);
  });
  const heading = renderBlock(`=== ${event.name} ===`, [['personalData.report.badge', badgeIds.join(', ')]], language);
  return [heading, ...conversations, ...leads, ...followUps, ...quotations];
}

/** Renders `data` as plain text that the person can read without any tool. */
export function renderReport(data: PersonalData, language: Language): string {
  const t = getTranslator(language);
  const blocks = [
    t('personalData.report.heading', { time: formatTime(data.exportedAt, language) }),
    ...data.people.map((person) => renderPerson(person, language)),
    ...data.events.flatMap((event) => renderEvent(event, data, language)),
  ];
  return `${blocks.join('\n\n')}\n`;
}
