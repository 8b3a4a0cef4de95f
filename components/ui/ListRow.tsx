import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useLayout } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { addEmailBreakPoints } from './lineBreaks';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  /** Empty parts are left out; the others are joined with a middle dot. */
  details?: (string | null | undefined | false)[];
  /** An `Avatar` or an `IconBox`. */
  leading?: ReactNode;
  /** Text or a badge, which moves below large text. A row that can be pressed must not contain another control. */
  trailing?: ReactNode;
  /** An `Icon` or an `IconButton`, which stays beside large text. Defaults to a chevron on a row that can be pressed. */
  trailingIcon?: ReactNode;
  badges?: ReactNode;
  onPress?: () => unknown;
  testID?: string;
}

type ContentProps = Omit<ListRowProps, 'onPress' | 'testID'> & { hasChevron?: boolean };

/** The children of a horizontal container. They nest only as deep as they must, because lists render many of them. */
function RowItems({ title, details = [], leading, trailing, trailingIcon, badges, hasChevron }: ContentProps) {
  const { hasLargeText } = useLayout();
  const detailText = details.filter(Boolean).join(' · ');
  // Only where an address may not fit, because a browser lets the user copy this text.
  const subtitle = hasLargeText ? addEmailBreakPoints(detailText) : detailText;
  const heading = (
    <>
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        {subtitle !== '' && (
          <Text variant="caption" color="caption">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? trailingIcon ?? (hasChevron && !hasLargeText && <Icon name="arrow-right-s-line" />)}
    </>
  );
  return (
    <>
      {!hasLargeText && leading}
      {/* Independent of whether `badges` is empty, so that a badge that appears does not remount `trailing`. */}
      {badges !== undefined || hasLargeText ? (
        <View style={styles.lines}>
          <View style={[styles.line, hasLargeText && !trailingIcon && styles.wrapped]}>{heading}</View>
          {badges && <View style={[styles.line, styles.wrapped]}>{badges}</View>}
        </View>
      ) : (
        heading
      )}
    </>
  );
}

/** The content of a `ListRow` without its card. */
export function ListRowContent(props: ContentProps) {
  return (
    <View style={props.badges ? styles.topAlignedRow : styles.row}>
      <RowItems {...props} />
    </View>
  );
}

export function ListRow({ onPress, testID, ...props }: ListRowProps) {
  return (
    <Card onPress={onPress} testID={testID} style={props.badges ? styles.topAlignedRow : styles.row}>
      <RowItems {...props} hasChevron={onPress !== undefined} />
    </Card>
  );
}

/** The time at the end of a row. */
export function TimeLabel({ label }: { label: string }) {
  return (
    <Text variant="caption" color="caption" align="right" style={styles.time}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topAlignedRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1 },
  lines: { flex: 1, gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flexShrink: 0, alignSelf: 'flex-start', marginLeft: 'auto', paddingTop: 2 },
  wrapped: { flexWrap: 'wrap' },
});
