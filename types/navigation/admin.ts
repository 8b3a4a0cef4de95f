/** A parameter instead of a lookup, because the record of a create form exists while its write needs attention. */
export type FormMode = 'new' | 'edit';

export type AdminParams = {
  AdminHome: undefined;
  AdminEvents: undefined;
  AdminEvent: { eventId: string };
  AdminEventForm: { eventId: string; mode: FormMode };
  AdminEventMembers: { eventId: string };
  AdminStandForm: { eventId: string; standId: string; mode: FormMode };
  AdminCatalogFiles: { eventId?: string } | undefined;
  AdminCatalogFileForm: { eventId: string; catalogFileId: string; mode: FormMode };
  AdminBrands: undefined;
  AdminBrandForm: { brandId: string; mode: FormMode };
  AdminProducts: undefined;
  AdminProductForm: { productId: string; mode: FormMode };
  AdminTemplates: undefined;
  AdminTemplateForm: { productId: string; brandId: string; templateId: string; mode: FormMode };
  AdminLetterhead: undefined;
  AdminPrivacyNotice: undefined;
};
