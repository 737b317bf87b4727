import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { MarkerListData } from './useMarkerList';

export function Pager({ paging }: { paging: MarkerListData['paging'] }) {
  const t = useT();
  if (!paging || (paging.page === 0 && !paging.more)) return null;
  const { page, more, turnTo } = paging;
  return (
    <Row padded wrap spread>
      <Button
        variant="secondary"
        label={t('map.list.previous')}
        disabled={page === 0}
        onPress={() => turnTo(page - 1)}
      />
      <Text variant="small" muted>
        {t('map.list.page', { number: page + 1 })}
      </Text>
      <Button
        variant="secondary"
        label={t('map.list.next')}
        disabled={!more}
        onPress={() => turnTo(page + 1)}
      />
    </Row>
  );
}
