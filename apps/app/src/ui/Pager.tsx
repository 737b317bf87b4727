import { useT } from '../i18n/useT';
import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface Paging {
  page: number;
  more: boolean;
  turnTo: (page: number) => void;
}

export function Pager({ paging }: { paging: Paging | null | undefined }) {
  const t = useT();
  if (!paging || (paging.page === 0 && !paging.more)) return null;
  const { page, more, turnTo } = paging;
  return (
    <Row padded wrap spread>
      <Button
        variant="secondary"
        label={t('ui.previous')}
        disabled={page === 0}
        onPress={() => turnTo(page - 1)}
      />
      <Text variant="small" muted>
        {t('ui.page', { number: page + 1 })}
      </Text>
      <Button
        variant="secondary"
        label={t('ui.next')}
        disabled={!more}
        onPress={() => turnTo(page + 1)}
      />
    </Row>
  );
}
