import type { ReactNode } from 'react';
import type { FieldErrors, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { SaveBar, Screen } from '@/features/shell';
import { useStackNavigation, type Saver, type SchemaForm } from '@/hooks';
import type { QueuedWrite } from '@/sync/queuedWrite';
import { useLayout } from '@/theme';
import { SplitView } from './SplitView';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: SchemaForm<Values, Output>;
  saver: Saver;
  /** Receives the validated values and returns the result of `saver.save`. */
  onSave: (values: Output) => Promise<QueuedWrite | null>;
  /** Defaults to going back. */
  onSaved?: () => void;
  onInvalid?: (errors: FieldErrors<Values>) => void;
  /** Stays in view beside the fields on a wide screen, and follows them otherwise. */
  aside?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>(props: FormScreenProps<Values, Output>) {
  const { title, form, saver, onSave, onSaved, onInvalid, aside, children } = props;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isSplit = useLayout().isWide && aside !== undefined;

  const submitForm = form.handleSubmit(async (values) => {
    const write = await onSave(values);
    if (!write) return;
    showToast({ message: t('admin.saved', { subject: write.subject }) });
    if (onSaved) onSaved();
    else navigation.goBack();
  }, onInvalid);

  return (
    <Screen title={title} layout={isSplit ? 'fill' : 'scroll'} footer={<SaveBar saver={saver} onSave={submitForm} />}>
      {isSplit ? (
        <SplitView aside={aside}>{children}</SplitView>
      ) : (
        <>
          {children}
          {aside}
        </>
      )}
    </Screen>
  );
}
