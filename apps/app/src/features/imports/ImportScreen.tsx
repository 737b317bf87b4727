import { useState } from 'react';

import { ChooseFileStep, type Upload } from './ChooseFileStep';
import { PreviewStep } from './PreviewStep';
import { ReportStep } from './ReportStep';

/** Choose a file, check how it is read, then watch it load. */
export default function ImportScreen({ kind }: { kind?: string }) {
  const [upload, setUpload] = useState<Upload>();
  const [isStarted, setStarted] = useState(false);
  function startOver() {
    setUpload(undefined);
    setStarted(false);
  }

  if (!upload) return <ChooseFileStep kind={kind} onUploaded={setUpload} />;
  if (isStarted) return <ReportStep upload={upload} onStartOver={startOver} />;
  return <PreviewStep upload={upload} onStarted={() => setStarted(true)} onStartOver={startOver} />;
}
