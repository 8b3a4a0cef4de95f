import { LANGUAGES } from '@/domain/users/schema';
import { assignFields } from './context';

function defineAdminGenerator(generateSave, weight = 3) {
  return { weight, permission: 'admin', generateSave };
}

function defineRenaming(collection, field = 'name') {
  return defineAdminGenerator(({ pickRecord, text }) => assignFields(pickRecord(collection).id, { [field]: text }));
}

function defineMembershipChange(isMember) {
  return defineAdminGenerator(({ pickRecord, pickUserId }) => {
    const [eventId, userId] = [pickRecord('events').id, pickUserId()];
    return { ...assignFields(eventId, {}, { userId }), membership: { eventId, userId, isMember } };
  });
}

const buildComponents = (name) => [{ name, ruleType: 'perKit', factor: 2, listPrices: { EUR: 19.9 } }];

export const companyDataGenerators = {
  createEvent: defineAdminGenerator(
    ({ createId, text }) => assignFields(createId(), { name: text, startDate: '2027-05-06', endDate: '2027-05-09' }),
    2,
  ),
  updateEvent: defineRenaming('events'),
  addEventMember: defineMembershipChange(true),
  removeEventMember: defineMembershipChange(false),
  createStand: defineAdminGenerator(({ createId, pickRecord, text }) =>
    assignFields(createId(), { eventId: pickRecord('events').id, name: text }),
  ),
  updateStand: defineRenaming('stands'),
  createBrand: defineAdminGenerator(({ createId, text }) => assignFields(createId(), { name: text })),
  updateBrand: defineRenaming('brands'),
  createProduct: defineAdminGenerator(({ createId, pickRecord, text }) =>
    assignFields(createId(), { name: text, category: 'Kits', group: 'kit', brandIds: [pickRecord('brands').id] }),
  ),
  updateProduct: defineAdminGenerator(({ pickRecord, text }) =>
    assignFields(pickRecord('products').id, { name: text, brandIds: [pickRecord('brands').id] }),
  ),
  createTemplate: defineAdminGenerator(({ createId, pickRecord, text }) => {
    const { id: productId, brandIds } = pickRecord('products');
    return assignFields(createId(), { productId, brandId: brandIds[0], components: buildComponents(text) });
  }),
  updateTemplate: defineAdminGenerator(({ pickRecord, text }) =>
    assignFields(pickRecord('templates').id, { components: buildComponents(text) }),
  ),
  createCatalogFile: defineAdminGenerator(({ createId, pickRecord, attachFile, text }) =>
    assignFields(createId(), {
      eventId: pickRecord('events').id,
      title: text,
      fileUrl: attachFile('pdf'),
      sizeBytes: 41,
    }),
  ),
  updateCatalogFile: defineRenaming('catalogFiles', 'title'),
  updateCompany: defineAdminGenerator(({ random, attachFile, text }) => {
    const fields = random.drawBoolean() ? { name: text } : { logoUrl: attachFile('photo') };
    return { recordId: 'own-company', input: fields, fields };
  }),
  updateOwnLanguage: {
    weight: 1,
    generateSave({ random, userId }) {
      const fields = { language: random.pickItem(LANGUAGES) };
      return { recordId: userId, input: fields, fields };
    },
  },
};
