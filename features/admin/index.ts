import type { ComponentType } from 'react';
import { restrictToAdministrators } from '@/features/shell';
import type { Routes } from '@/types/navigation';
import { BrandFormScreen } from './brands/BrandFormScreen';
import { BrandListScreen } from './brands/BrandListScreen';
import { CatalogFileFormScreen } from './catalogFiles/CatalogFileFormScreen';
import { CatalogFileListScreen } from './catalogFiles/CatalogFileListScreen';
import { LetterheadScreen } from './company/LetterheadScreen';
import { PrivacyNoticeScreen } from './company/PrivacyNoticeScreen';
import { EventFormScreen } from './events/EventFormScreen';
import { EventListScreen } from './events/EventListScreen';
import { EventScreen } from './events/EventScreen';
import { MemberListScreen } from './events/MemberListScreen';
import { StandFormScreen } from './events/StandFormScreen';
import { AdminHomeScreen } from './home/AdminScreen';
import { ProductFormScreen } from './products/ProductFormScreen';
import { ProductListScreen } from './products/ProductListScreen';
import { TemplateFormScreen } from './templates/TemplateFormScreen';
import { TemplateListScreen } from './templates/TemplateListScreen';

export { ListScreen } from './common/ListScreen';
export { useCreateActions } from './common/useCreateActions';
export { AdminScreen } from './home/AdminScreen';
export { SetupCard } from './home/SetupCard';

function defineAdminRoute<Props extends object>(component: ComponentType<Props>, path: string) {
  return { component: restrictToAdministrators(component), path: `admin/${path}` };
}

export const adminRoutes: Routes = {
  AdminHome: defineAdminRoute(AdminHomeScreen, 'home'),
  AdminEvents: defineAdminRoute(EventListScreen, 'events'),
  AdminEvent: defineAdminRoute(EventScreen, 'events/:eventId'),
  AdminEventMembers: defineAdminRoute(MemberListScreen, 'events/:eventId/team'),
  AdminEventForm: defineAdminRoute(EventFormScreen, 'events/:eventId/:mode'),
  AdminStandForm: defineAdminRoute(StandFormScreen, 'events/:eventId/stands/:standId/:mode'),
  AdminCatalogFiles: defineAdminRoute(CatalogFileListScreen, 'catalog-files'),
  AdminCatalogFileForm: defineAdminRoute(CatalogFileFormScreen, 'events/:eventId/catalog-files/:catalogFileId/:mode'),
  AdminBrands: defineAdminRoute(BrandListScreen, 'brands'),
  AdminBrandForm: defineAdminRoute(BrandFormScreen, 'brands/:brandId/:mode'),
  AdminProducts: defineAdminRoute(ProductListScreen, 'products'),
  AdminProductForm: defineAdminRoute(ProductFormScreen, 'products/:productId/:mode'),
  AdminTemplates: defineAdminRoute(TemplateListScreen, 'templates'),
  AdminTemplateForm: defineAdminRoute(TemplateFormScreen, 'templates/:productId/:brandId/:templateId/:mode'),
  AdminLetterhead: defineAdminRoute(LetterheadScreen, 'letterhead'),
  AdminPrivacyNotice: defineAdminRoute(PrivacyNoticeScreen, 'privacy-notice'),
};
