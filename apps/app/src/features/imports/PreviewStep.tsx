import {
  previewImportRoute,
  startImportRoute,
  stopImportRoute,
  type ImportOptions,
} from '@relief/domain/imports/routes';
import { useState } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { LoadingState } from '../../ui/LoadingState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import type { Upload } from './ChooseFileStep';
import { ColumnMapping } from './ColumnMapping';
import { PreviewRows } from './PreviewRows';
import { ReadingOptions } from './ReadingOptions';

interface PreviewStepProps {
  upload: Upload;
  onStarted: () => void;
  onStartOver: () => void;
}

export function PreviewStep({ upload, onStarted, onStartOver }: PreviewStepProps) {
  const t = useT();
  const [options, setOptions] = useState<ImportOptions>({
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const input = { params: { id: upload.id }, body: options };
  const { data: preview, ...query } = useRouteQuery(previewImportRoute, input, {
    keepPrevious: true,
    once: true,
  });
  const starting = useRouteAction(startImportRoute);
  const discarding = useRouteAction(stopImportRoute);

  async function start() {
    if ((await starting.run(input)).ok) onStarted();
  }
  function discard() {
    void discarding.run({ params: input.params });
    onStartOver();
  }

  const problem = starting.failure?.message ?? query.failure?.message ?? preview?.obstacle;
  return (
    <Screen
      title={t(`imports.kind.${upload.kind}`)}
      subtitle={upload.name}
      width="wide"
      onBack={discard}
      footer={
        <>
          {problem ? <Notice tone="danger" message={problem} /> : null}
          {query.failure?.kind === 'refused' ? (
            <Button label={t('imports.otherFile')} onPress={discard} />
          ) : (
            <Button
              label={t('imports.start')}
              disabled={!preview || preview.obstacle !== null}
              busy={starting.isRunning}
              onPress={() => void start()}
            />
          )}
        </>
      }
    >
      {query.isLoading && <LoadingState />}
      {preview && (
        <>
          <PreviewRows kind={upload.kind} preview={preview} />
          <ColumnMapping
            kind={upload.kind}
            preview={preview}
            onChoose={(field, header) =>
              setOptions({ ...options, columns: { ...options.columns, [field]: header } })
            }
          />
        </>
      )}
      {!query.isLoading && (
        <ReadingOptions preview={preview} options={options} onChange={setOptions} />
      )}
    </Screen>
  );
}
