import { useTranslation } from 'react-i18next';
import { AppMark, Stack, Text } from '@/components/ui';

export function BrandHeading({ subtitle }: { subtitle: string }) {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <AppMark size={64} />
      <Stack gap="none">
        <Text role="heading" aria-level={1} variant="display" color="primary" maxScale={1.5}>
          {t('common.appName')}
        </Text>
        <Text color="secondaryText">{subtitle}</Text>
      </Stack>
    </Stack>
  );
}
