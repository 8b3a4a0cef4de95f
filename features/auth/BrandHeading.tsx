import { useTranslation } from 'react-i18next';
import { Icon, Stack, Text } from '@/components/ui';
import { createStylesHook, spacing } from '@/theme';

export function BrandHeading({ subtitle }: { subtitle: string }) {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      <Stack align="center" justify="center" style={useStyles().logo}>
        <Icon name="contacts-book-2-fill" size={36} color="onPrimary" />
      </Stack>
      <Text role="heading" aria-level={1} variant="display" color="primary" maxScale={1.5}>
        {t('common.appName')}
      </Text>
      <Text color="secondaryText">{subtitle}</Text>
    </Stack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  logo: { width: 64, height: 64, marginBottom: spacing.lg, borderRadius: 18, backgroundColor: colors.primary },
}));
