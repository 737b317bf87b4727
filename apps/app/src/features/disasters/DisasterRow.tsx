import type { Disaster } from '@relief/domain/disasters/disaster';
import { closeDisasterRoute } from '@relief/domain/disasters/routes';

import { useRouteAction } from '../../data/useRouteAction';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { IconTile } from '../../ui/Icon';
import { joinFacts } from '../../ui/joinFacts';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { describeAreaSize } from './areaSize';
import { KIND_ICONS } from './kindIcons';

interface DisasterRowProps {
  disaster: Disaster;
  selected: boolean;
  canClose: boolean;
  onPress: () => void;
}

export function DisasterRow({ disaster, selected, canClose, onPress }: DisasterRowProps) {
  const { id, name, kind, bbox, startedAt, endedAt } = disaster;
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const closing = useRouteAction(closeDisasterRoute);

  async function close() {
    const question = {
      title: t('disasters.closeTitle', { name }),
      message: t('disasters.closeMessage'),
      confirmLabel: t('disasters.closeConfirm'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    if ((await closing.run({ params: { id } })).ok) showToast(t('disasters.closed'));
  }

  const from = format.date(startedAt);
  const dates = endedAt
    ? t('disasters.period', { from, to: format.date(endedAt) })
    : t('disasters.since', { from });
  return (
    <>
      <ListRow
        leading={<IconTile icon={KIND_ICONS[kind]} />}
        title={name}
        subtitle={joinFacts(t(`disasterKind.${kind}`), describeAreaSize(bbox, t), dates)}
        selected={selected}
        onPress={onPress}
        trailing={
          canClose &&
          disaster.active && (
            <Button
              variant="link"
              label={t('disasters.close')}
              accessibilityLabel={t('disasters.closeNamed', { name })}
              busy={closing.isRunning}
              onPress={close}
            />
          )
        }
      />
      {closing.failure && <Notice banner tone="danger" message={closing.failure.message} />}
    </>
  );
}
