import { randomUUID } from 'node:crypto';

/** Fields that satisfy every form that posts something. */
export function validForm() {
  return {
    id: randomUUID(),
    operationId: randomUUID(),
    category: 'water',
    urgency: 'high',
    headcount: '2',
    description: 'No drinking water since Tuesday.',
    address: '39.7, -89.6',
    preset: 'safe',
    body: 'On my way',
  };
}
