import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormControl, FormTextField } from '@/components/form';
import { Card, Field, IconButton, Row, SingleChoiceChips, Stack, Text } from '@/components/ui';
import { RULE_TYPES } from '@/domain/products/quantityRules';
import type { Product } from '@/domain/products/schema';
import { spacing } from '@/theme';
import { NumberFields } from './NumberFields';
import type { TemplateForm } from './templateForm';

interface ComponentCardProps {
  form: TemplateForm;
  group: Product['group'];
  index: number;
  componentCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

function ComponentActions({ index, componentCount, onMove, onRemove }: Omit<ComponentCardProps, 'form' | 'group'>) {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <Row gap="none" style={styles.actions}>
      <IconButton
        icon="arrow-up-line"
        label={t('admin.templates.moveUp', { number })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down-line"
        label={t('admin.templates.moveDown', { number })}
        disabled={number === componentCount}
        onPress={() => onMove(index + 1)}
      />
      <IconButton
        icon="delete-bin-line"
        color="error"
        label={t('admin.templates.removeComponent', { number })}
        onPress={onRemove}
      />
    </Row>
  );
}

export function ComponentCard({ form, group, ...actionProps }: ComponentCardProps) {
  const { t } = useTranslation();
  const { index, componentCount } = actionProps;
  const path = `components.${index}` as const;
  const ruleType = useWatch({ control: form.control, name: `${path}.ruleType` });
  const title = t('admin.templates.component', { number: index + 1 });
  const ruleOptions = RULE_TYPES.map((value) => ({
    value,
    label: value === 'perKit' ? t(`admin.templates.perUnit.${group}`) : t(`admin.templates.rules.${value}`),
  }));

  return (
    <Card>
      <Stack role="group" aria-label={title}>
        <Row wrap justify="space-between">
          <Text variant="heading">{title}</Text>
          {componentCount > 1 && <ComponentActions {...actionProps} />}
        </Row>
        <FormTextField form={form} name={`${path}.name`} next={`${path}.factor`} label={t('admin.name')} />
        <Field label={t('admin.templates.rule')} hint={t(`admin.templates.ruleHints.${ruleType}`)}>
          <FormControl
            form={form}
            name={`${path}.ruleType`}
            render={({ value, onChange }) => (
              <SingleChoiceChips
                label={t('admin.templates.rule')}
                options={ruleOptions}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </Field>
        <NumberFields
          form={form}
          index={index}
          factorLabel={t(ruleType === 'share' ? 'admin.templates.sharePercent' : 'admin.templates.quantity')}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch areas extend into the card's padding, so the icons align with its content.
  actions: { marginVertical: -spacing.sm, marginLeft: 'auto', marginRight: -spacing.md },
});
