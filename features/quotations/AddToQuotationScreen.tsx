import { useTranslation } from 'react-i18next';
import { Button, CardList, EmptyState, Text } from '@/components/ui';
import { LoadedGate, MissingRecordScreen, Screen } from '@/features/shell';
import { useCurrentStand, usePaging, useRecord, useRecordSelector } from '@/hooks';
import { createId } from '@/services/ids';
import type { ScreenProps } from '@/types/navigation';
import { selectOpenQuotations } from './quotationList';
import { QuotationRow } from './QuotationRows';

export function AddToQuotationScreen({ route, navigation }: ScreenProps<'AddToQuotation'>) {
  const { t } = useTranslation();
  const { productId, brandId } = route.params;
  const { event } = useCurrentStand();
  const product = useRecord('products', productId);
  const paging = usePaging(event.id);
  const quotations = useRecordSelector(selectOpenQuotations, event.id, paging.limit);
  if (!product) return <MissingRecordScreen title={t('quotations.addTo')} />;

  function startQuotation() {
    const captureId = createId();
    // Makes this screen the first of the capture, so it supplies the product and closes with the others.
    navigation.setParams({ captureId });
    navigation.navigate('IdentifyVisitor', { purpose: 'quotation', captureId });
  }

  const emptyState = (
    <LoadedGate>
      <EmptyState
        icon="file-list-3-line"
        title={t('quotations.noneOpen')}
        message={t('quotations.noneOpenMessage', { name: product.name })}
      />
    </LoadedGate>
  );
  return (
    <Screen
      title={t('quotations.addTo')}
      layout="fill"
      toolbar={
        quotations.length > 0 && (
          <Text color="secondaryText">{t('quotations.addToMessage', { name: product.name })}</Text>
        )
      }
      footer={<Button icon="add-line" label={t('quotations.new')} onPress={startQuotation} />}
    >
      <CardList
        data={quotations}
        renderItem={({ item }) => (
          <QuotationRow
            quotation={item}
            onPress={() => navigation.replace('EditQuotation', { quotationId: item.id, productId, brandId })}
          />
        )}
        paging={paging}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
