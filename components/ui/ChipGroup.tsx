import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, useLayout } from '@/theme';
import { Chip } from './Chip';
import type { Option } from './options';

interface ChipRowProps {
  label: string;
  role?: 'group' | 'radiogroup';
  /** Keeps the chips on one line that scrolls under the page padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, role = 'group', isScrollable, children }: ChipRowProps) {
  // A mouse cannot drag a horizontal list, so wide screens wrap.
  const shouldScroll = !useLayout().isWide && isScrollable;
  const row = (
    <View role={role} aria-label={label} style={[styles.row, shouldScroll ? styles.scrolledRow : styles.wrappedRow]}>
      {children}
    </View>
  );
  if (!shouldScroll) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {row}
    </ScrollView>
  );
}

interface ChoiceChipsProps<Value, Selection> extends Pick<ChipRowProps, 'label' | 'isScrollable'> {
  options: readonly Option<Value>[];
  value: Selection;
  onChange: (value: Selection) => void;
  disabled?: boolean;
}

type RadioChipProps<Value> = Option<Value> & {
  isSelected: boolean;
  disabled?: boolean;
  onChange: (value: Value) => void;
};

/** Owns its press handler, so that a new selection renders only the two chips that change. */
function RadioChip<Value>({ label, value, isSelected, disabled, onChange }: RadioChipProps<Value>) {
  return (
    <Chip role="radio" label={label} isSelected={isSelected} disabled={disabled} onPress={() => onChange(value)} />
  );
}

export function SingleChoiceChips<Value>({
  options,
  value,
  onChange,
  disabled,
  ...props
}: ChoiceChipsProps<Value, Value>) {
  return (
    <ChipRow role="radiogroup" {...props}>
      {options.map((option) => (
        <RadioChip
          key={String(option.value)}
          label={option.label}
          value={option.value}
          isSelected={option.value === value}
          disabled={disabled}
          onChange={onChange}
        />
      ))}
    </ChipRow>
  );
}

export function MultipleChoiceChips<Value>({
  options,
  value,
  onChange,
  disabled,
  ...props
}: ChoiceChipsProps<Value, Value[]>) {
  const toggleItem = (item: Value) =>
    onChange(value.includes(item) ? value.filter((other) => other !== item) : [...value, item]);
  return (
    <ChipRow {...props}>
      {options.map(({ value: item, label }) => (
        <Chip
          key={String(item)}
          role="checkbox"
          label={label}
          isSelected={value.includes(item)}
          disabled={disabled}
          onPress={() => toggleItem(item)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrappedRow: { flexWrap: 'wrap' },
  scrolledRow: { paddingHorizontal: spacing.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
});
