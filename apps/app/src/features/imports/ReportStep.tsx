import {
  getImportRoute,
  stopImportRoute,
  type ImportProgress,
} from '@relief/domain/imports/routes';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Stat, StatRow } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import type { Upload } from './ChooseFileStep';
import { ProblemList } from './ProblemList';

const POLL_MS = 700;

function Outcome({ progress: { state, fraction, tally, cause } }: { progress: ImportProgress }) {
  const t = useT();
  if (state === 'stopped') {
    return <Notice tone="danger" title={cause ?? undefined} message={t('imports.stopped')} />;
  }
  if (state !== 'finished') {
    return (
      <>
        <Text>{t('imports.running')}</Text>
        <ProgressBar label={t('imports.running')} fraction={fraction} />
      </>
    );
  }
  if (tally.refused === 0) return <Notice tone="success" message={t('imports.finished')} />;
  return (
    <Notice tone="warning" message={t('imports.finishedWithProblems', { count: tally.refused })} />
  );
}

export function ReportStep({ upload, onStartOver }: { upload: Upload; onStartOver: () => void }) {
  const t = useT();
  const navigator = useNavigator();
  const input = { params: { id: upload.id } };
  const query = useRouteQuery(getImportRoute, input);
  const stopping = useRouteAction(stopImportRoute);
  const { data: progress, refetch, isRefreshing } = query;
  const isRunning = progress?.state === 'running';
  useEffect(() => {
    if (!isRunning || isRefreshing) return undefined;
    const timer = setInterval(() => void refetch(), POLL_MS);
    return () => clearInterval(timer);
  }, [isRunning, isRefreshing, refetch]);

  const hasQueued = Boolean(progress?.tally.queued);
  const failure = stopping.failure ?? (progress && query.failure);
  return (
    <Screen
      title={t(`imports.kind.${upload.kind}`)}
      subtitle={upload.name}
      padded={false}
      banner={failure && <Notice banner tone="warning" message={failure.message} />}
      footer={
        isRunning ? (
          <Button
            variant="secondary"
            label={t('imports.stop')}
            busy={stopping.isRunning}
            onPress={() => void stopping.run(input)}
          />
        ) : (
          <>
            {hasQueued && (
              <Button
                label={t('imports.openQueue')}
                onPress={() => navigator.open('NeedsLocation')}
              />
            )}
            <Button
              variant={hasQueued ? 'secondary' : 'primary'}
              label={t('imports.another')}
              onPress={onStartOver}
            />
          </>
        )
      }
    >
      {progress ? (
        <>
          <Stack padded>
            <Outcome progress={progress} />
          </Stack>
          <StatRow>
            <Stat label={t('imports.tally.added')} value={progress.tally.added} />
            {upload.kind === 'requests' && (
              <Stat label={t('imports.tally.queued')} value={progress.tally.queued} />
            )}
            <Stat label={t('imports.tally.known')} value={progress.tally.known} />
            <Stat
              label={t('imports.tally.refused')}
              value={progress.tally.refused}
              danger={progress.tally.refused > 0}
            />
          </StatRow>
          {progress.notes.length > 0 && (
            <Stack padded gap="sm">
              {progress.notes.map((note) => (
                <Fact key={note} icon={Info} muted text={note} />
              ))}
            </Stack>
          )}
          <ProblemList progress={progress} />
        </>
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
