import { randomUUID } from 'node:crypto';

import type { PermissionRow, PermissionRows } from '../row';
import { EVERYONE, type Scene } from '../scene';

const coordinator: PermissionRow = { allowed: ['coordinator'] };
const ofEvent: PermissionRow = { ...coordinator, query: ({ event }) => `eventId=${event.id}` };

async function followUpAbout(scene: Scene, { id }: { id: string }): Promise<{ id: string }> {
  return (await scene.coordinator.must('GET', `/api/follow-ups?about=${id}`)).entries[0];
}

const unconfirmed = (scene: Scene) => followUpAbout(scene, scene.fulfilled);

export const dashboardRows: PermissionRows = {
  'GET /api/dashboard': ofEvent,
  'GET /api/dashboard/queue': ofEvent,
  'GET /api/dashboard/responders': { ...coordinator, query: ({ open }) => `requests=${open.id}` },
  'POST /api/dashboard/assignments': {
    ...coordinator,
    body: ({ open, responder }) => ({
      responderId: responder.id,
      assignments: [{ id: randomUUID(), requestId: open.id }],
    }),
  },
  'POST /api/dashboard/sheet': {
    ...coordinator,
    body: ({ assigned, claimed }) => ({ requestIds: [assigned.id, claimed.id] }),
    reveals: { callback: ['coordinator'] },
    harmless: true,
  },

  'GET /api/duplicates': ofEvent,
  'GET /api/duplicates/nearby': {
    allowed: EVERYONE,
    query: 'category=water&lat=39.801&lng=-89.654',
  },
  'POST /api/duplicates/callback': {
    ...coordinator,
    body: () => ({ phone: '555 0188' }),
    harmless: true,
  },
  'POST /api/duplicates/dismiss': {
    ...coordinator,
    body: ({ open, claimed }) => ({ requestIds: [open.id, claimed.id] }),
    harmless: true,
  },

  'GET /api/follow-ups': ofEvent,
  'POST /api/expiring-calls/confirm': { ...coordinator, harmless: true },
  'POST /api/follow-ups/:id/clear': { ...coordinator, on: unconfirmed },
  'POST /api/follow-ups/:id/repost': {
    ...coordinator,
    on: unconfirmed,
    body: () => ({ id: randomUUID() }),
  },
  'POST /api/follow-ups/:id/request': {
    ...coordinator,
    on: async (scene) =>
      followUpAbout(scene, await scene.stranger.postStatus({ preset: 'injured' })),
    body: () => ({
      id: randomUUID(),
      category: 'medical',
      urgency: 'high',
      headcount: 1,
      description: 'Reported as injured.',
    }),
  },
};
