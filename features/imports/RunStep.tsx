import { useTranslation } from 'react-i18next';
import { Button, Card, GroupHeading, IconBox, ListRowContent, Notice, ProgressBar, Row, Text } from '@/components/ui';
import { IMPORT_OUTCOMES, type ImportPreview } from '@/domain/imports/schema';
import { describeError, formatRefusal, useStackNavigation } from '@/hooks';
import { EntryList } from './EntryList';
import { ImportFrame } from './ImportFrame';
import type { ImportSource } from './importSource';
import type { ImportRun } from './useImportRun';

interface RunStepProps {
  source: ImportSource;
  preview: ImportPreview;
  run: ImportRun;
  onDiscardFile: () => void;
}

function RunProgress({ source, run }: RunStepProps) {
  const { t } = useTranslation();
  const isRunning = run.status === 'pending';
  const title = t(isRunning ? 'imports.running' : 'imports.paused');
  const footer = isRunning ? (
    <Button variant="secondary" icon="pause-line" label={t('imports.pause')} onPress={run.pause} />
  ) : (
    <Button label={t('imports.resume')} onPress={run.start} />
  );
  return (
    <ImportFrame kind={source.kind} footer={footer} footerKey={run.status}>
      {run.error && <Notice tone="error" message={formatRefusal(describeError(run.error))} />}
      <Card>
        <ListRowContent title={title} details={[source.file.name]} leading={<IconBox icon="upload-2-line" />} />
        <ProgressBar label={title} fraction={run.sentItemCount / run.itemCount} />
        <Text variant="label">{t('imports.progress', { sent: run.sentItemCount, total: run.itemCount })}</Text>
        <Text variant="small" color="secondaryText">
          {t(isRunning ? 'imports.runningMessage' : 'imports.pausedMessage')}
        </Text>
      </Card>
    </ImportFrame>
  );
}

function RunResult({ source, preview, run, onDiscardFile }: RunStepProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const footer = (
    <Row wrap gap="md">
      <Button fill variant="secondary" label={t('imports.nextFile')} onPress={onDiscardFile} />
      <Button fill label={t('common.done')} onPress={() => navigation.goBack()} />
    </Row>
  );
  return (
    <ImportFrame kind={source.kind} layout="fill" footer={footer}>
      <EntryList preview={preview} outcome="skipped">
        <Card testID="import-result">
          <ListRowContent
            title={t('imports.finished')}
            details={[source.file.name]}
            leading={<IconBox icon="checkbox-circle-line" tone="success" />}
          />
          {IMPORT_OUTCOMES.map((outcome) => (
            <Row key={outcome} justify="space-between">
              <Text color="secondaryText">{t(`imports.results.${outcome}`)}</Text>
              <Text variant="heading">{t('imports.number', { value: run.counts[outcome] })}</Text>
            </Row>
          ))}
        </Card>
        {preview.counts.skipped > 0 && <GroupHeading label={t('imports.correctSkipped')} />}
      </EntryList>
    </ImportFrame>
  );
}

export function RunStep(props: RunStepProps) {
  return props.run.isFinished ? <RunResult {...props} /> : <RunProgress {...props} />;
}
