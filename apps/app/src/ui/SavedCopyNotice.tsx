import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useFormat } from '../i18n/useFormat';
import { useT } from '../i18n/useT';
import { Notice } from './Notice';

interface SavedCopyNoticeProps {
  query: { data?: unknown; failure?: unknown; updatedAt?: number };
}

/** A banner for data that is on screen although it could not be refreshed. */
export function SavedCopyNotice({ query: { data, failure, updatedAt } }: SavedCopyNoticeProps) {
  const t = useT();
  const format = useFormat();
  if (!data || !failure || !updatedAt) return null;
  return (
    <Notice
      banner
      icon={CloudOff}
      message={t('ui.savedCopy', { time: format.dateTime(updatedAt) })}
    />
  );
}
