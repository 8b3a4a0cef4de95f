import { useTranslation } from 'react-i18next';
import { Row, Text, Touchable } from '@/components/ui';
import { IMPORT_OUTCOMES, type ImportCounts, type ImportOutcome } from '@/domain/imports/schema';
import { createStylesHook, radii, spacing, TONE_COLORS, useLayout, useTheme } from '@/theme';
import { OUTCOME_TONES } from './outcomes';

interface OutcomeTilesProps {
  counts: ImportCounts;
  value: ImportOutcome;
  onChange: (outcome: ImportOutcome) => void;
}

/** The four counts of a preview. The selected one filters the list below. */
export function OutcomeTiles({ counts, value, onChange }: OutcomeTilesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isWide, hasLargeText } = useLayout();
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t('imports.preview')}>
      {IMPORT_OUTCOMES.map((outcome) => {
        const { foreground, background } = TONE_COLORS[OUTCOME_TONES[outcome]];
        const selectedStyle = { borderColor: colors[foreground], backgroundColor: colors[background] };
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-checked={outcome === value}
            style={[
              styles.tile,
              isWide && styles.wideTile,
              hasLargeText && styles.largeTextTile,
              outcome === value && selectedStyle,
            ]}
            onPress={() => onChange(outcome)}
          >
            <Text variant="figure" color={counts[outcome] > 0 ? foreground : 'caption'}>
              {t('imports.number', { value: counts[outcome] })}
            </Text>
            <Text variant="caption" color="secondaryText">
              {t(`imports.planned.${outcome}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '20%' },
  largeTextTile: { flexBasis: '100%' },
}));
