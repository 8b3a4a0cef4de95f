import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { CONTROL_HEIGHT, createStylesHook, radii, spacing, typography, useTheme } from '@/theme';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { Icon } from './Icon';
import { findOptionLabel, type Option } from './options';
import { Row } from './Stack';
import { Text } from './Text';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A dropdown for a list short enough to scan. Longer lists use `SearchSelectField`. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const boxStyle = useFieldBoxStyle({ error: fieldProps.error });
  const valueLabel = findOptionLabel(options, value) ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <Dropdown
        // The library writes an index into each item, so it receives copies.
        data={options.map((option) => ({ ...option }))}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option: Option<Value>) => onChange(option.value)}
        placeholder={t('common.choose')}
        autoScroll={false}
        inverted={false}
        activeColor={colors.tint}
        style={[boxStyle, styles.box]}
        containerStyle={styles.list}
        selectedTextStyle={styles.value}
        placeholderStyle={[styles.value, { color: colors.placeholder }]}
        // The library's own touchables have no role, so the elements inside them carry it.
        selectedTextProps={{ role: 'button', 'aria-label': `${fieldProps.label}: ${valueLabel}` }}
        renderRightIcon={() => <Icon name="arrow-down-s-line" />}
        renderItem={(option: Option<Value>, isSelected) => (
          <Row accessible role="radio" aria-checked={isSelected} tabIndex={-1} style={styles.item}>
            <Text>{option.label}</Text>
          </Row>
        )}
      />
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: { flexDirection: 'column', alignItems: 'stretch', paddingRight: spacing.md },
  value: { ...typography.body, paddingVertical: spacing.md, color: colors.text, textAlign: 'left' },
  list: {
    // The library adds the height of Android's status bar, which an edge-to-edge measurement already includes.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderRadius: radii.control,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  item: { minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.md },
}));
