import { useRequest } from '../../data/useRequest';
import { useT } from '../../i18n/useT';
import { DetailFrame } from '../../ui/DetailFrame';
import { QueryState } from '../../ui/QueryState';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { type DetailOptions, SentRequest } from './detail/SentRequest';
import { UnsentRequest } from './detail/UnsentRequest';

function RequestDetail({ id, ...options }: DetailOptions & { id: string }) {
  const t = useT();
  const query = useRequest(id);
  const { embedded, onClose } = options;
  if (query.data) {
    return (
      <SentRequest
        key={id}
        {...options}
        received={query.data}
        steps={query.steps}
        banner={<SavedCopyNotice query={query} />}
      />
    );
  }
  if (query.unsent)
    return <UnsentRequest key={id} item={query.unsent} embedded={embedded} onClose={onClose} />;
  return (
    <DetailFrame title={t('requests.one')} embedded={embedded} onClose={onClose}>
      <QueryState query={query} />
    </DetailFrame>
  );
}

export default function RequestScreen({ id }: { id: string }) {
  return <RequestDetail id={id} />;
}

/** The same detail beside a map or a queue. */
export function RequestPane(props: Omit<DetailOptions, 'embedded'> & { id: string }) {
  return <RequestDetail {...props} embedded />;
}
