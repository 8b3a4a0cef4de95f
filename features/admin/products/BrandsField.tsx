import { useTranslation } from 'react-i18next';
import { Button, Field, MultipleChoiceChips, Row } from '@/components/ui';
import { useBrands } from '../brands/useBrands';
import { useCreateActions } from '../common/useCreateActions';

interface BrandsFieldProps {
  value: string[];
  /** The brands that editing started from. They stay listed even when they are inactive. */
  baseValue: string[];
  onChange: (brandIds: string[]) => void;
  error?: string;
}

export function BrandsField({ value, baseValue, onChange, error }: BrandsFieldProps) {
  const { t } = useTranslation();
  const { openNewBrand } = useCreateActions();
  const label = t('admin.brands.title');
  const options = useBrands()
    .filter((brand) => brand.active || baseValue.includes(brand.id))
    .map(({ id, name, active }) => ({ value: id, label: active ? name : `${name} (${t('admin.inactive')})` }));
  return (
    <Field label={label} hint={t('admin.products.brandsHint')} error={error}>
      <MultipleChoiceChips label={label} options={options} value={value} onChange={onChange} />
      <Row>
        <Button variant="link" icon="add-line" label={t('admin.brands.new')} onPress={openNewBrand} />
      </Row>
    </Field>
  );
}
