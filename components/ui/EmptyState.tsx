import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { contentColumn, spacing, type Tone } from '@/theme';
import { useIsViewportShort } from '../layout/useIsViewportShort';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** 1 on a page that has no header. */
  headingLevel?: 1 | 2;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, headingLevel = 2, children }: EmptyStateProps) {
  const isCompact = useIsViewportShort();
  return (
    <Stack align="center" style={[styles.container, isCompact && styles.compact]}>
      {!isCompact && <IconBox icon={icon} tone={tone} size="large" />}
      <Text role="heading" aria-level={headingLevel} variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="small" color="caption" align="center">
          {message}
        </Text>
      )}
      {children}
    </Stack>
  );
}

/** The empty state of a list that a search or a filter has emptied. */
export function NoMatchesState({ message }: Pick<EmptyStateProps, 'message'>) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search-line" title={t('common.noMatches')} message={message ?? t('common.noMatchesMessage')} />
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, maxWidth: 480, paddingHorizontal: spacing.lg, paddingVertical: 1.5 * spacing.xl },
  compact: { paddingVertical: spacing.sm },
});
