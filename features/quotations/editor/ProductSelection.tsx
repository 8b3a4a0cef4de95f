import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenDuringSearch } from '@/components/layout';
import { BottomSheet, Button, SearchField, Text } from '@/components/ui';
import type { Section } from '@/domain/quotations/schema';
import { StepIndicator } from '@/features/capture';
import { Screen } from '@/features/shell';
import { useStackNavigation } from '@/hooks';
import { BrandChoices } from './BrandChoices';
import { ProductChoices } from './ProductChoices';

const PRODUCT_STEP = 2;
const BRAND_STEP = 3;
/** Sent by the header button, the back button of Android and the swipe gesture of iOS. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface ProductSelectionProps {
  productIds: string[];
  onChange: (productIds: string[]) => void;
  onAdd: (sections: Section[]) => void;
}

/** Returns the parts of the current step: the products, then their brand. */
function useSelectionStep({ productIds, onChange, onAdd }: ProductSelectionProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isChoosingBrand, setIsChoosingBrand] = useState(false);
  const showProducts = () => setIsChoosingBrand(false);

  if (isChoosingBrand) {
    return {
      step: BRAND_STEP,
      title: t('quotations.chooseBrand'),
      content: <BrandChoices productIds={productIds} onAdd={onAdd} />,
      button: <Button fill variant="secondary" label={t('quotations.changeSelection')} onPress={showProducts} />,
      showProducts,
    };
  }
  const count = productIds.length;
  const label = count === 0 ? t('common.continue') : t('quotations.continueWith', { count });
  return {
    step: PRODUCT_STEP,
    title: t('quotations.chooseProducts'),
    query,
    searchField: <SearchField placeholder={t('quotations.productSearch')} value={query} onChange={setQuery} />,
    content: <ProductChoices query={query} productIds={productIds} onChange={onChange} />,
    button: <Button fill label={label} disabled={count === 0} onPress={() => setIsChoosingBrand(true)} />,
    showProducts,
  };
}

/** Steps 2 and 3 of a new quotation. */
export function ProductSelectionScreen({ buyerLabel, ...props }: ProductSelectionProps & { buyerLabel: string }) {
  const { step, title, query, searchField, content, button, showProducts } = useSelectionStep(props);
  const navigation = useStackNavigation();
  usePreventRemove(step === BRAND_STEP, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) showProducts();
    else navigation.dispatch(action);
  });
  return (
    <Screen title={title} actions={<StepIndicator purpose="quotation" step={step} />} footer={button}>
      <HiddenDuringSearch query={query}>
        <Text variant="label">{buyerLabel}</Text>
      </HiddenDuringSearch>
      {searchField}
      {content}
    </Screen>
  );
}

/** The same steps above a quotation that already has sections. */
export function ProductSelectionSheet({ onCancel, ...props }: ProductSelectionProps & { onCancel: () => void }) {
  const { title, searchField, content, button } = useSelectionStep(props);
  return (
    <BottomSheet title={title} header={searchField} footer={button} onClose={onCancel}>
      {content}
    </BottomSheet>
  );
}
