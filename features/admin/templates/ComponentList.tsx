import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Stack, useUndoToast } from '@/components/ui';
import { MAX_COMPONENT_COUNT, type Product } from '@/domain/products/schema';
import { ComponentCard } from './ComponentCard';
import { createComponentValues, fillListPrices, type ComponentValues, type TemplateForm } from './templateForm';

export function ComponentList({ form, group }: { form: TemplateForm; group: Product['group'] }) {
  const { t } = useTranslation();
  const showUndoToast = useUndoToast();
  const { fields, append, insert, move, remove } = useFieldArray({ control: form.control, name: 'components' });

  function restoreComponent(index: number, component: ComponentValues) {
    const listPrices = fillListPrices(component.listPrices, form.getValues('currencies'));
    insert(index, { ...component, listPrices }, { shouldFocus: false });
  }

  function removeComponent(index: number) {
    const component = form.getValues(`components.${index}`);
    remove(index);
    showUndoToast(t('admin.templates.componentRemoved'), () => restoreComponent(index, component));
  }

  return (
    <Stack>
      {fields.map((field, index) => (
        <ComponentCard
          key={field.id}
          form={form}
          group={group}
          index={index}
          componentCount={fields.length}
          onMove={(targetIndex) => move(index, targetIndex)}
          onRemove={() => removeComponent(index)}
        />
      ))}
      <Button
        variant="secondary"
        icon="add-line"
        label={t('admin.templates.addComponent')}
        disabled={fields.length >= MAX_COMPONENT_COUNT}
        onPress={() => append(createComponentValues('', form.getValues('currencies')))}
      />
    </Stack>
  );
}
