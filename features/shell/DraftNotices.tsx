import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Notice, Stack } from '@/components/ui';
import { CurrentStandContext, reportDraftError, useObservable, useOpenDraftForm, useWorkspace } from '@/hooks';
import type { Draft } from '@/sync/drafts';
import { spacing } from '@/theme';
import type { RouteName } from '@/types/navigation';

/** `message` replaces the one that names the draft's subject. */
export function DraftNotice({ draft, message }: { draft: Draft; message?: string }) {
  const { t } = useTranslation();
  const openDraftForm = useOpenDraftForm();
  const { drafts } = useWorkspace();
  const [isConfirming, setIsConfirming] = useState(false);
  const actions = (
    <>
      <Button variant="link" label={t('common.discard')} onPress={() => setIsConfirming(true)} />
      <Button variant="link" label={t('common.continue')} onPress={() => openDraftForm(draft.route)} />
    </>
  );
  return (
    <>
      <Notice
        icon="draft-line"
        message={message ?? (draft.subject ? t('drafts.named', { subject: draft.subject }) : t('drafts.unnamed'))}
        actions={actions}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('drafts.discardTitle')}
          message={t('drafts.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={() => drafts.remove(draft.key).catch(reportDraftError)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface DraftNoticesProps {
  routeNames: RouteName[];
  /** Lists the drafts regardless of the event that was selected while they were typed. */
  isCompanyData?: boolean;
}

/** Offers to continue or discard the forms of `routeNames` that the user left without saving. */
export function DraftNotices({ routeNames, isCompanyData }: DraftNoticesProps) {
  const eventId = use(CurrentStandContext)?.event.id;
  const isOffered = (draft: Draft) =>
    routeNames.includes(draft.route.name as RouteName) && (isCompanyData || draft.eventId === eventId);
  const drafts = useObservable(useWorkspace().drafts.closed).filter(isOffered);
  if (drafts.length === 0) return null;
  return (
    <Stack gap="sm" style={{ marginBottom: spacing.sm }}>
      {drafts.map((draft) => (
        <DraftNotice key={draft.key} draft={draft} />
      ))}
    </Stack>
  );
}
