import { DuplicateList } from '../duplicates';
import { ExpiringCalls, FollowUpList } from '../follow-ups';
import { QueueList } from './queue/QueueList';
import type { Selection } from './selection';
import type { Dashboard } from './useDashboard';

export interface WorkListProps {
  dashboard: Dashboard;
  selection: Selection;
  onSelect: (selection: Selection) => void;
}

/** The rows of the chosen tab. */
export function WorkList({ dashboard, selection, onSelect }: WorkListProps) {
  const { tab, eventId } = dashboard;
  if (tab === 'followUps') {
    return (
      <FollowUpList
        eventId={eventId}
        selectedId={selection.request ?? selection.status}
        onSelect={({ request, status }) => onSelect({ request: request?.id, status: status?.id })}
      />
    );
  }
  if (tab === 'duplicates') {
    return (
      <DuplicateList
        eventId={eventId}
        isSelected={({ survivor, duplicate }) =>
          survivor.id === selection.request && duplicate.id === selection.duplicate
        }
        onSelect={({ survivor, duplicate }) =>
          onSelect({ request: survivor.id, duplicate: duplicate.id })
        }
      />
    );
  }
  return (
    <>
      <ExpiringCalls eventId={eventId} />
      <QueueList
        dashboard={dashboard}
        selectedId={selection.request}
        onSelect={(request) => onSelect({ request })}
      />
    </>
  );
}
