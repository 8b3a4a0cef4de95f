import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { useFieldBoxStyle } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldButtonProps {
  label: string;
  valueLabel: string | undefined;
  placeholder: string;
  icon: IconName;
  error?: string;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function FieldButton({ label, valueLabel, placeholder, icon, error, onPress }: FieldButtonProps) {
  const text = valueLabel ?? placeholder;
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={[useFieldBoxStyle({ error }), styles.button]}>
      <Text color={valueLabel ? 'text' : 'placeholder'}>{text}</Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'space-between', gap: spacing.sm, paddingRight: spacing.md },
});
