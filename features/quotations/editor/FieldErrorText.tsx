import { Text } from '@/components/ui';

/** The error of a narrow field, at the full width of its row. */
export function FieldErrorText({ label, error }: { label: string; error: string | undefined }) {
  if (!error) return null;
  return (
    <Text role="alert" variant="caption" color="error">
      {`${label}: ${error}`}
    </Text>
  );
}
