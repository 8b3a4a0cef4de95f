import { useTranslation } from 'react-i18next';
import { Button, ScrollableNotice } from '@/components/ui';
import { describeError, formatRefusal, type FormRequest } from '@/hooks';

/** Shows why a request to the server failed. Renders nothing without an `error`. */
export function RequestErrorNotice({ error, onRetry }: { error: Error | null; onRetry?: () => unknown }) {
  const { t } = useTranslation();
  if (!error) return null;
  const retryButton = onRetry && <Button variant="link" label={t('common.tryAgain')} onPress={onRetry} />;
  return <ScrollableNotice tone="error" message={formatRefusal(describeError(error))} actions={retryButton} />;
}

/** The footer of a form that needs the server. */
export function RequestBar({ request, label }: { request: FormRequest; label: string }) {
  return (
    <>
      <RequestErrorNotice error={request.error} />
      <Button label={label} isBusy={request.isPending} onPress={request.submit} />
    </>
  );
}
