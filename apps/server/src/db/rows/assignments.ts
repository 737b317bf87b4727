import type { AssignmentState } from '@relief/domain/assignments/routes';

export interface AssignmentRow {
  id: string;
  request_id: string;
  responder_id: string;
  coordinator_id: string;
  state: AssignmentState;
  created_at: number;
  updated_at: number;
}
