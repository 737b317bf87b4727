import type { OutboxItem } from '@relief/client/outbox/item';
import type { StepKind } from '@relief/client/outbox/kinds';
import { REQUEST_ACTIONS } from '@relief/domain/requests/actions';
import type { HelpRequest } from '@relief/domain/requests/request';

export type QueuedStep = OutboxItem<StepKind>;

/**
 * The request as it will stand once this device's queued steps arrive. It decides what can be done
 * next with no signal. Progress is shown from the server's copy alone.
 */
export function withWaitingSteps(request: HelpRequest, steps: readonly QueuedStep[]): HelpRequest {
  return steps.filter((step) => step.state === 'waiting').reduce(applyStep, request);
}

function applyStep(request: HelpRequest, step: QueuedStep): HelpRequest {
  if (step.kind === 'edit') return { ...request, ...step.input.body };
  const rule = REQUEST_ACTIONS[step.kind];
  return 'to' in rule ? { ...request, state: rule.to } : request;
}
