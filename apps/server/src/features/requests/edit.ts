import { Refusal } from '@relief/domain/errors';
import { publicPoint } from '@relief/domain/geo/point';
import { REMOVED } from '@relief/domain/live/change';
import type { RequestEdit } from '@relief/domain/requests/routes';

import { definedColumns } from '../../db/defined-columns';
import { toFlag } from '../../db/rows/core';
import type { RequestRow } from '../../db/rows/requests';
import type { Transaction } from '../../db/transaction';
import { eventAfterMove } from '../disasters/index';
import { changeRequest, renewed, type RequestPatch } from './change';
import { requestMarker } from './rows';
import { step } from './steps';

function editedColumns(edit: RequestEdit): RequestPatch {
  const { lat, lng } = edit;
  const shown = lat === undefined || lng === undefined ? undefined : publicPoint({ lat, lng });
  return definedColumns<RequestRow>({
    category: edit.category,
    urgency: edit.urgency,
    headcount: edit.headcount,
    description: edit.description,
    private_details: edit.privateDetails,
    address: edit.address,
    needs: edit.needs && JSON.stringify(edit.needs),
    behalf_name: edit.onBehalfOf?.name,
    behalf_phone: edit.onBehalfOf?.phone,
    phone_withheld: edit.phoneWithheld === undefined ? undefined : toFlag(edit.phoneWithheld),
    lat,
    lng,
    public_lat: shown?.lat,
    public_lng: shown?.lng,
  });
}

/** Tells the old event's channel. That takes a version, so the edit is newer to every reader. */
function leaveEvent(tx: Transaction, row: RequestRow): RequestRow {
  const left = { ...row, version: row.version + 1 };
  tx.publish.marker({ ...requestMarker(left), state: REMOVED });
  return left;
}

export const editRequest = step<RequestEdit>('edit', async (tx, actor, row, edit) => {
  if (edit.onBehalfOf && !row.for_someone_else) {
    throw new Refusal('invalid', { field: 'onBehalfOf' });
  }
  const { lat, lng } = edit;
  const eventId =
    lat === undefined || lng === undefined
      ? row.event_id
      : await eventAfterMove(tx.db, row.event_id, row, { lat, lng });
  const before = eventId === row.event_id ? row : leaveEvent(tx, row);
  const patch = { ...editedColumns(edit), event_id: eventId, ...renewed(tx.now) };
  return changeRequest(tx, before, { actor, action: 'edited', patch });
});
