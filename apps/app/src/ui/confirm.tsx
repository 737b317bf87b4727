import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';

import { useT } from '../i18n/useT';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** Shown as a warning above the message. */
  warning?: string;
  warningAction?: { label: string; onPress: () => void };
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** `if (await confirm({ … }))`. It stands in for `Alert.alert`, which does nothing in a browser. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const t = useT();
  const [waiting, setWaiting] = useState<(Question & { resolve(yes: boolean): void })[]>([]);
  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => setWaiting((rest) => [...rest, { ...question, resolve }])),
    [],
  );
  const [question] = waiting;

  function answer(yes: boolean) {
    question?.resolve(yes);
    setWaiting((all) => all.filter((other) => other !== question));
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Dialog
          title={question.title}
          onClose={() => answer(false)}
          footer={
            <>
              <Button
                label={question.confirmLabel}
                variant={question.danger ? 'danger' : 'primary'}
                onPress={() => answer(true)}
              />
              <Button
                label={question.cancelLabel ?? t('ui.goBack')}
                variant="secondary"
                onPress={() => answer(false)}
              />
            </>
          }
        >
          {question.warning ? (
            <Notice tone="warning" message={question.warning} action={question.warningAction} />
          ) : null}
          {question.message ? <Text>{question.message}</Text> : null}
        </Dialog>
      )}
    </ConfirmContext>
  );
}
