import type { ReactNode } from 'react';
import { useLayout } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  /** Empty parts are left out; the others are joined with a middle dot. */
  details?: (string | null | undefined | false)[];
  /** An `Avatar` or an `IconBox`. */
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. Such a row must not contain another control. */
  trailing?: ReactNode;
  badges?: ReactNode;
  onPress?: () => unknown;
  testID?: string;
}

/** The content of a `ListRow` without its card. */
export function ListRowContent({
  title,
  details = [],
  leading,
  trailing,
  badges,
}: Omit<ListRowProps, 'onPress' | 'testID'>) {
  const { hasLargeText } = useLayout();
  const subtitle = details.filter(Boolean).join(' · ');
  return (
    <Row gap="md" align={badges ? 'flex-start' : 'center'}>
      {!hasLargeText && leading}
      <Stack fill gap="sm">
        <Row wrap={hasLargeText} justify="space-between">
          <Stack gap="none" style={{ flexShrink: 1 }}>
            <Text variant="heading">{title}</Text>
            {subtitle !== '' && (
              <Text variant="caption" color="caption">
                {subtitle}
              </Text>
            )}
          </Stack>
          {trailing}
        </Row>
        {badges && <Row wrap>{badges}</Row>}
      </Stack>
    </Row>
  );
}

export function ListRow({ onPress, testID, trailing, ...contentProps }: ListRowProps) {
  const hasChevron = !useLayout().hasLargeText && onPress !== undefined;
  return (
    <Card onPress={onPress} testID={testID}>
      <ListRowContent {...contentProps} trailing={trailing ?? (hasChevron && <Icon name="arrow-right-s-line" />)} />
    </Card>
  );
}
