import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Button, Stack, Text } from '@/components/ui';
import { getMediaUrl } from '@/domain/media/mediaUrl';
import { showErrorToast, useWorkspace } from '@/hooks';
import { shareFile } from '@/services/files/shareFile';
import type { Workspace } from '@/services/workspace';
import type { QueuedWrite } from '@/sync/queuedWrite';
import { buildWriteRequest } from '@/sync/writeRequest';
import { spacing } from '@/theme';
import { describeWrite } from './describeWrite';

/** Includes the request with its idempotency key, so sending it from the file and from the device writes it once. */
async function exportWrite({ mediaFiles }: Workspace, write: QueuedWrite) {
  // A card photo exists only on this device, unlike the logos and catalogs that administrators pick from their files.
  const photoUrls = write.eventId === null ? [] : write.mediaIds.map(getMediaUrl);
  const photos = await Promise.all(
    photoUrls.map(async (url) => ({ url, dataUri: await mediaFiles.loadDataUri(url).catch(() => null) })),
  );
  return {
    description: describeWrite(write),
    savedAt: new Date(write.queuedAt).toISOString(),
    problem: write.problem,
    request: buildWriteRequest(write, Date.now()),
    photos,
  };
}

/** The last resort when a device cannot reach the server at all. */
export function ShareUnsentWork() {
  const { t } = useTranslation();
  const workspace = useWorkspace();

  const sharing = useMutation({
    async mutationFn() {
      const writes = await Promise.all(
        workspace.engine.queue.writes.get().map((write) => exportWrite(workspace, write)),
      );
      await shareFile({
        baseName: `${t('sync.unsentFileName')} ${dayjs().format('YYYY-MM-DD')}`,
        extension: 'json',
        mediaType: 'application/json',
        text: JSON.stringify(
          { ...workspace.account, writes, unreadableEntries: workspace.engine.queue.unreadableEntries },
          null,
          2,
        ),
      });
    },
    onError: showErrorToast,
  });

  return (
    <Stack gap="none" style={{ paddingTop: spacing.lg }}>
      <Button
        variant="link"
        icon="share-line"
        label={t('sync.shareUnsent')}
        isBusy={sharing.isPending}
        onPress={sharing.mutate}
      />
      <Text variant="caption" color="caption" align="center">
        {t('sync.shareUnsentHint')}
      </Text>
    </Stack>
  );
}
