import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { useSpokenOnIos } from '../platform/useSpokenOnIos';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** What every input takes. */
export interface FieldProps {
  label: string;
  /** The label is then only spoken. For search boxes and choices that explain themselves. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A label above an input, with its error and hint below. */
export function Field(props: FieldProps & { noteId?: string; children: ReactNode }) {
  return (
    <Stack gap="xs">
      {!props.hideLabel && (
        <Text variant="label" muted>
          {props.label}
        </Text>
      )}
      {props.children}
      {Boolean(props.error || props.hint) && (
        <Stack gap="xs" id={props.noteId}>
          <FieldError error={props.error} />
          {props.hint ? (
            <Text variant="small" muted>
              {props.hint}
            </Text>
          ) : null}
        </Stack>
      )}
    </Stack>
  );
}

export function FieldError({ error }: { error?: string }) {
  useSpokenOnIos(error);
  if (!error) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon icon={CircleAlert} size={18} color="danger" />
      <Text role="alert" variant="label" color="danger" grow>
        {error}
      </Text>
    </Row>
  );
}
