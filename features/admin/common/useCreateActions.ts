import { useStackNavigation } from '@/hooks';
import { createId } from '@/services/ids';

/** Each action opens a create form with a fresh record id. */
export function useCreateActions() {
  const navigation = useStackNavigation();
  return {
    openNewEvent: () => navigation.navigate('AdminEventForm', { eventId: createId(), mode: 'new' }),
    openNewStand: (eventId: string) =>
      navigation.navigate('AdminStandForm', { eventId, standId: createId(), mode: 'new' }),
    openNewCatalogFile: (eventId: string) =>
      navigation.navigate('AdminCatalogFileForm', { eventId, catalogFileId: createId(), mode: 'new' }),
    openNewBrand: () => navigation.navigate('AdminBrandForm', { brandId: createId(), mode: 'new' }),
    openNewProduct: () => navigation.navigate('AdminProductForm', { productId: createId(), mode: 'new' }),
  };
}
