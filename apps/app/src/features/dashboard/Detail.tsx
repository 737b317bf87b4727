import { useRequest } from '../../data/useRequest';
import { PairPane } from '../duplicates';
import { FollowUpCards } from '../follow-ups';
import { RequestPane } from '../requests';
import { ResponderPane } from '../responders';
import { StatusPane } from '../statuses';
import { AssignSection } from './assign/AssignSection';
import { CrewButton } from './assign/CrewButton';
import { PrintButton } from './assign/PrintButton';
import type { Selection } from './selection';

interface DetailProps {
  selection: Selection;
  onSelect: (selection: Selection) => void;
  onClose: () => void;
}

function RequestWork({ id }: { id: string }) {
  const request = useRequest(id).data;
  if (!request) return null;
  return (
    <>
      <AssignSection request={request} />
      {request.state === 'open' && <CrewButton requests={[request]} />}
      <PrintButton requestIds={[id]} />
    </>
  );
}

export function Detail({ selection, onSelect, onClose }: DetailProps) {
  const { request, duplicate, status, responder } = selection;
  const followUps = (about: string) => (
    <FollowUpCards about={about} onOpened={(id) => onSelect({ request: id })} />
  );

  if (request && duplicate) {
    const pair = { survivorId: request, duplicateId: duplicate };
    return <PairPane key={request + duplicate} {...pair} onClose={onClose} />;
  }
  if (request) {
    return (
      <RequestPane
        key={request}
        id={request}
        assignsHere
        lead={followUps(request)}
        onClose={onClose}
      >
        <RequestWork id={request} />
      </RequestPane>
    );
  }
  if (status) {
    return (
      <StatusPane key={status} id={status} onClose={onClose}>
        {followUps(status)}
      </StatusPane>
    );
  }
  return responder ? <ResponderPane key={responder} id={responder} onClose={onClose} /> : null;
}
