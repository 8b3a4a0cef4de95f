import { useEffect } from 'react';
import { updateOwnLanguage } from '@/domain/users/commands';
import { useQueueCommand, useRecord, useWorkspace } from '@/hooks';
import { markLanguageSaved, useDeviceDispatch, useDeviceState } from '@/store';
import { LANGUAGE_NAMES } from './LanguageChips';

/** Saves a language that was chosen in Settings or on the sign-in screen to the account. */
export function useLanguageUpload(): void {
  const dispatch = useDeviceDispatch();
  const queueCommand = useQueueCommand();
  const { language, isLanguageUnsaved } = useDeviceState((state) => state.preferences);
  const accountLanguage = useRecord('users', useWorkspace().account.userId)?.language;

  useEffect(() => {
    if (!isLanguageUnsaved || !language || !accountLanguage) return;
    dispatch(markLanguageSaved());
    if (language !== accountLanguage)
      void queueCommand(updateOwnLanguage, { language }, { subject: LANGUAGE_NAMES[language] });
  }, [accountLanguage, dispatch, isLanguageUnsaved, language, queueCommand]);
}
