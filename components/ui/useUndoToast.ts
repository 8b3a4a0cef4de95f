import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast, showToast } from './Toast';

/** Offers to undo a change in a form. The offer ends with the component, because a closed form cannot take it back. */
export function useUndoToast(): (message: string, undoChange: () => void) => void {
  const { t } = useTranslation();
  const id = useId();
  useEffect(() => () => hideToast(id), [id]);
  return (message, undoChange) =>
    showToast({ id, tone: 'neutral', message, action: { label: t('common.undo'), onPress: undoChange } });
}
