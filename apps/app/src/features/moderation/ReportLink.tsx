import type { Subject } from '@relief/domain/moderation/subject';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';

import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';

interface ReportProps {
  subject: Subject;
  person: { displayName: string; former?: boolean };
}

/** Nothing for a viewer, or where nobody stands behind the subject any more. */
function useReporting({ subject, person }: ReportProps) {
  const t = useT();
  const { user } = useSession();
  const { open } = useNavigator();
  if (!user || person.former || !person.displayName) return null;
  return {
    label: t('moderation.moreNamed', { name: person.displayName }),
    onPress: () => open('Report', subject),
  };
}

/** At the foot of a post. */
export function ReportLink(props: ReportProps) {
  const reporting = useReporting(props);
  return (
    reporting && (
      <Button variant="link" icon={Flag} style={{ alignSelf: 'flex-start' }} {...reporting} />
    )
  );
}

/** Beside a message or a row. */
export function ReportIcon(props: ReportProps) {
  const reporting = useReporting(props);
  return reporting && <IconButton icon={Ellipsis} {...reporting} />;
}
