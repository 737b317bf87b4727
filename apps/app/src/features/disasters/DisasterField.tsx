import { disasterOfPost } from '@relief/domain/disasters/disaster';
import type { Point } from '@relief/domain/geo/point';
import { useState } from 'react';

import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useDisasters } from './useDisasters';

interface DisasterFieldProps {
  point: Point | null | undefined;
  /** Undefined leaves it to the post's place, and null is no event. */
  value: string | null | undefined;
  onChange: (eventId: string | null) => void;
}

/** One line that says which event a new post goes under. With no active event there is none. */
export function DisasterField({ point, value, onChange }: DisasterFieldProps) {
  const t = useT();
  const [isChoosing, setChoosing] = useState(false);
  const active = useDisasters().data?.events.filter((disaster) => disaster.active) ?? [];
  if (!point || active.length === 0) return null;

  const current = disasterOfPost(active, { ...point, eventId: value });
  const options = [
    ...active.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('disasters.none') },
  ];
  return (
    <Row spread>
      <Text variant="small" muted>
        {current ? t('disasters.postedUnder', { name: current.name }) : t('disasters.underNone')}
      </Text>
      <Button
        variant="link"
        label={t('location.change')}
        accessibilityLabel={t('disasters.change')}
        onPress={() => setChoosing(true)}
      />
      <Dialog visible={isChoosing} title={t('disasters.which')} onClose={() => setChoosing(false)}>
        <ChoiceChips
          label={t('disasters.which')}
          hideLabel
          hint={t('disasters.whichHint')}
          options={options}
          value={current?.id ?? null}
          onChange={(eventId: string | null) => {
            onChange(eventId);
            setChoosing(false);
          }}
        />
      </Dialog>
    </Row>
  );
}
