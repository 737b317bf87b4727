import { useState } from 'react';

import { useT } from '../../i18n/useT';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { useIsWide } from '../../ui/useIsWide';
import { useRequestDraft } from '../requests';
import { CallForm } from './CallForm';
import { CallLog, ReadBack, type TakenCall } from './CallLog';

const CALLS_SHOWN = 10;

export default function TakeCallScreen() {
  const t = useT();
  const isWide = useIsWide();
  const drafts = useRequestDraft('call');
  const [calls, setCalls] = useState<TakenCall[]>([]);
  // Each call gets a form of its own, so nothing of one caller is left for the next.
  const [formsUsed, setFormsUsed] = useState(0);
  const [latest] = calls;

  if (!drafts.isLoaded) {
    return (
      <Screen title={t('nav.takeCall')}>
        <LoadingState />
      </Screen>
    );
  }

  function finish(call?: TakenCall) {
    drafts.clear();
    if (call) setCalls([call, ...calls].slice(0, CALLS_SHOWN));
    setFormsUsed(formsUsed + 1);
  }

  return (
    <SplitView end={isWide && <CallLog calls={calls} />}>
      <CallForm
        key={formsUsed}
        drafts={drafts}
        draft={formsUsed === 0 ? drafts.draft : undefined}
        onFinish={finish}
      >
        {!isWide && latest && <ReadBack call={latest} />}
      </CallForm>
    </SplitView>
  );
}
