import { randomUUID } from 'node:crypto';

/** Picks the sample records that the cases open. */
export function findSampleIds(records) {
  const findId = (collection, fields) =>
    records.find(collection, {}).find((record) => Object.keys(fields).every((key) => record[key] === fields[key])).id;
  const personId = findId('people', { lastName: 'Müller' });
  const productId = findId('products', { name: 'Two Stage Implant' });
  const brandId = findId('brands', { name: 'Novadent' });
  return {
    personId,
    productId,
    brandId,
    duplicateIds: records
      .find('people', {})
      .filter(({ lastName }) => lastName === 'Bellini')
      .map(({ id }) => id),
    eventId: records.eventId,
    standId: findId('stands', { name: 'F-08' }),
    userId: findId('users', { displayName: 'Deniz Kaya' }),
    templateId: findId('templates', { productId, brandId }),
    catalogFileId: findId('catalogFiles', { title: 'Implant systems' }),
    conversationId: findId('conversations', { personId }),
    leadId: findId('leads', { personId }),
    followUpId: findId('followUps', { title: 'Call about the quotation' }),
    quotationId: findId('quotations', { personId, status: 'saved' }),
  };
}

const startCapture = () => ({ purpose: 'conversation', captureId: randomUUID() });
const continueCapture = ({ personId }) => ({ captureId: randomUUID(), personId });

/**
 * Each case names a `text`, the `value` of an input or an accessibility `label` that the screen shows only with its
 * real content. `getParams` receives the result of `findSampleIds`, and `filter` is a chip to select first.
 */
export const SIGNED_OUT_CASES = {
  SignIn: { label: 'Password' },
  AcceptInvitation: { label: 'Code' },
  ResetPassword: { text: 'Send code' },
  CompanySignIn: { getParams: () => ({ error: 'sso_expired' }), text: 'You are not signed in' },
  EnterServer: { value: /127\.0\.0\.1/ },
  ScanServer: { label: 'Torch' },
};

export const TAB_CASES = {
  Conversations: { text: 'Jonas Müller' },
  Leads: { text: 'Layla Haddad' },
  FollowUps: { filter: 'Everyone’s', text: 'Send the dealer price list' },
  Quotes: { text: /İpek Işık/ },
  Catalog: { text: 'Implant systems' },
  Admin: { text: 'What you sell' },
};

export const SIGNED_IN_CASES = {
  Accounts: { text: 'Deniz Kaya' },
  Account: { getParams: ({ userId }) => ({ userId }), text: /staff@standbook.test/ },
  InviteAccount: { getParams: () => ({ userId: randomUUID() }), label: 'Email' },
  EditAccount: { getParams: ({ userId }) => ({ userId }), value: 'Deniz Kaya' },
  ServerCode: { text: /127\.0\.0\.1/ },

  AdminHome: { text: 'What you sell' },
  AdminEvents: { text: /2 stands/ },
  AdminEvent: { getParams: ({ eventId }) => ({ eventId }), text: /F-08/ },
  AdminEventForm: { getParams: ({ eventId }) => ({ eventId, mode: 'edit' }), value: /Dental Expo/ },
  AdminEventMembers: { getParams: ({ eventId }) => ({ eventId }), text: 'Miriam Vogt' },
  AdminStandForm: { getParams: ({ eventId, standId }) => ({ eventId, standId, mode: 'edit' }), value: 'Hall 11' },
  AdminCatalogFiles: { text: 'Surgical kit guide' },
  AdminCatalogFileForm: {
    getParams: ({ eventId, catalogFileId }) => ({ eventId, catalogFileId, mode: 'edit' }),
    value: 'Implant systems',
  },
  AdminBrands: { text: 'Lumiscan' },
  AdminBrandForm: { getParams: ({ brandId }) => ({ brandId, mode: 'edit' }), value: 'Novadent' },
  AdminProducts: { text: 'Compressive Implant' },
  AdminProductForm: { getParams: ({ productId }) => ({ productId, mode: 'edit' }), value: 'Two Stage Implant' },
  AdminTemplates: { text: /Compressive Implant/ },
  AdminTemplateForm: {
    getParams: ({ productId, brandId, templateId }) => ({ productId, brandId, templateId, mode: 'edit' }),
    value: 'Angled abutment',
  },
  AdminLetterhead: { value: 'Marmara Dental GmbH' },
  AdminPrivacyNotice: { value: /We store your contact details/ },

  IdentifyVisitor: { getParams: startCapture, text: 'Or find someone you know' },
  ScanCode: { getParams: startCapture, label: 'Torch' },
  ReadCard: { getParams: startCapture, label: 'Take photo' },
  NewPerson: { getParams: startCapture, label: /First name/ },
  Person: { getParams: ({ personId }) => ({ personId }), text: 'j.mueller@praxisamdom.example' },
  EditPerson: { getParams: ({ personId }) => ({ personId }), value: 'Müller' },

  NewConversation: { getParams: continueCapture, text: /Jonas Müller/ },
  Conversation: { getParams: ({ conversationId }) => ({ conversationId }), text: /Jonas Müller/ },
  EditConversation: {
    getParams: ({ conversationId }) => ({ conversationId }),
    value: 'Is changing systems in spring.',
  },
  NewLead: { getParams: continueCapture, text: /Jonas Müller/ },
  Lead: { getParams: ({ leadId }) => ({ leadId }), text: /Opens a second practice/ },
  NewFollowUp: { getParams: ({ leadId }) => ({ followUpId: randomUUID(), leadId }), text: /Jonas Müller/ },
  FollowUp: { getParams: ({ followUpId }) => ({ followUpId }), text: 'Best reached before 9:00.' },
  EditFollowUp: { getParams: ({ followUpId }) => ({ followUpId }), value: 'Call about the quotation' },

  NewQuotation: { getParams: continueCapture, text: 'Surgical Kit' },
  AddToQuotation: {
    getParams: ({ productId, brandId }) => ({ productId, brandId }),
    text: /quotation with Two Stage Implant/,
  },
  Quotation: { getParams: ({ quotationId }) => ({ quotationId }), text: /Messepreis/ },
  EditQuotation: { getParams: ({ quotationId }) => ({ quotationId }), value: /Messepreis/ },
  ReviseQuotation: {
    getParams: ({ quotationId }) => ({ quotationId: randomUUID(), parentId: quotationId }),
    value: /Messepreis/,
  },

  CatalogFile: { getParams: ({ catalogFileId }) => ({ catalogFileId }), label: 'Implant systems' },
  CatalogProduct: { getParams: ({ productId }) => ({ productId }), text: /Angled abutment/ },
  PrepareForFair: { text: 'Surgical kit guide' },

  Overview: { text: 'Miriam Vogt' },
  OverviewList: { getParams: () => ({ figure: 'leads' }), text: 'Layla Haddad' },
  OverviewDevices: { text: /Arda Yalçın/ },
  Import: { getParams: () => ({ kind: 'people' }), text: 'Choose file' },

  Duplicates: { text: 'Marco Bellini' },
  MergePeople: {
    getParams: ({ duplicateIds: [personId, duplicateId] }) => ({ personId, duplicateId }),
    text: /marco\u200B@studiobellini/,
  },
  PersonalDataSearch: { text: 'Who is asking about their data?' },
  PersonalData: { getParams: ({ personId }) => ({ personId }), text: 'j.mueller@praxisamdom.example' },
  AuditLog: { text: /Event exported: Dental Expo/ },

  Settings: { text: /admin@standbook.test/ },
  ChangePassword: { label: 'Current password' },
  ChooseStand: { text: /F-08/ },
  Sync: { text: /Last sync/ },
};
