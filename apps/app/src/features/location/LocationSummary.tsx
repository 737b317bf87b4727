import { formatCoordinates } from '@relief/domain/geo/coordinates';
import type { Point } from '@relief/domain/geo/point';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { useT } from '../../i18n/useT';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsCramped } from '../../ui/useTextScale';
import { useNearestTown } from './useNearestTown';

function Whereabouts({ point }: { point: Point }) {
  const t = useT();
  const town = useNearestTown(point);
  return (
    <Row wrap gap="none" style={{ columnGap: 8 }}>
      {town && (
        <Text variant="small" muted>
          {t('location.near', { town: town.label })}
        </Text>
      )}
      <Text variant="small" muted style={{ writingDirection: 'ltr' }}>
        {formatCoordinates(point)}
      </Text>
    </Row>
  );
}

interface LocationSummaryProps {
  title: string;
  detail?: string | null;
  point?: Point | null;
  action?: ReactNode;
}

export function LocationSummary({ title, detail, point, action }: LocationSummaryProps) {
  const isCramped = useIsCramped();
  return (
    <Card>
      <Row>
        <Icon icon={MapPin} />
        <Stack grow gap="none" aria-live="polite">
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="small" muted>
              {detail}
            </Text>
          ) : null}
          {point && <Whereabouts point={point} />}
        </Stack>
        {!isCramped && action}
      </Row>
      {isCramped && action}
    </Card>
  );
}
