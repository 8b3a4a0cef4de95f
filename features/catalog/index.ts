import type { Routes } from '@/types/navigation';
import { CatalogFileScreen } from './files/CatalogFileScreen';
import { PrepareForFairScreen } from './preparation/PrepareForFairScreen';
import { ProductScreen } from './products/ProductScreen';

export { CatalogScreen } from './CatalogScreen';
export { useOfflineCopyRefresh } from './files/useOfflineCopyRefresh';
export { GROUP_ICONS } from './products/productDetails';

export const catalogRoutes: Routes = {
  CatalogFile: { component: CatalogFileScreen, path: 'catalog/files/:catalogFileId' },
  CatalogProduct: { component: ProductScreen, path: 'catalog/products/:productId', needsStand: true },
  PrepareForFair: { component: PrepareForFairScreen, path: 'prepare', needsStand: true },
};
