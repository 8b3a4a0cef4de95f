import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addEmailBreakPoints, Icon, Stack, Text, Touchable } from '@/components/ui';
import type { ContactField } from '@/domain/people/schema';
import { formatContactValue } from '@/features/people';
import { CONTROL_HEIGHT, createStylesHook, radii, spacing } from '@/theme';
import { SideBySide } from './SideBySide';

interface ChoiceProps {
  field: ContactField;
  chosenValue: string | undefined;
  onChoose: (value: string) => void;
}

/** An empty value cannot be chosen, because a merge never removes one. */
function ValueOption({ field, value, chosenValue, onChoose }: ChoiceProps & { value: string | null }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  if (!value) {
    return (
      <View style={[styles.option, styles.empty]}>
        <Text variant="small" color="caption">
          {t('duplicates.noValue')}
        </Text>
      </View>
    );
  }
  const isChosen = value === chosenValue;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      style={[styles.option, isChosen && styles.chosen]}
      onPress={() => onChoose(value)}
    >
      <Icon
        name={isChosen ? 'radio-button-line' : 'checkbox-blank-circle-line'}
        size={18}
        color={isChosen ? 'primary' : 'fieldBorder'}
      />
      <Text variant="small" style={styles.value}>
        {addEmailBreakPoints(formatContactValue(field, value, i18n.language))}
      </Text>
    </Touchable>
  );
}

export function FieldChoice({
  leftValue,
  rightValue,
  ...choice
}: ChoiceProps & { leftValue: string | null; rightValue: string | null }) {
  const { t } = useTranslation();
  const label = t(`person.fields.${choice.field}`);
  return (
    <Stack role="radiogroup" aria-label={label} gap="xs">
      <Text variant="label">{label}</Text>
      <SideBySide
        left={<ValueOption value={leftValue} {...choice} />}
        right={<ValueOption value={rightValue} {...choice} />}
      />
    </Stack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: CONTROL_HEIGHT,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
  empty: { justifyContent: 'center', borderColor: colors.divider, backgroundColor: colors.raised },
  value: { flex: 1, minWidth: 0 },
}));
