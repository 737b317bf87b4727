import { Refusal } from '@relief/domain/errors';
import { CAPS } from '@relief/domain/limits';
import {
  createPlaceRoute,
  editPlaceRoute,
  getPlaceRoute,
  listNearestPlacesRoute,
  listPlacesRoute,
  markPlaceSuppliedRoute,
  removePlaceRoute,
} from '@relief/domain/places/routes';

import type { Actor } from '../../auth/actor';
import { readPage } from '../../db/page';
import type { PlaceRow } from '../../db/rows/places';
import { withinBox } from '../../db/within-box';
import type { Feature } from '../../feature';
import { changePlace, placeColumns, readPlace, savePlaces, selectPlaces } from './commands';
import { placeMarkers } from './markers';
import { findNearestPlaces } from './nearest';
import { presentPlace } from './view';

export { changePlace, readPlace, savePlaces, selectPlaces } from './commands';
export { findNearestPlaces } from './nearest';
export { isEditable, presentPlace } from './view';

const NEAREST_SHOWN = 100;

export const places: Feature = {
  routes(router, { database, clock }) {
    const change = async (user: Actor, id: string, patch: Partial<PlaceRow>) =>
      presentPlace(await database.write((tx) => changePlace(tx, user, id, patch)), user);

    router.handle(listPlacesRoute, async ({ user, query: { bbox, kind, mine, page } }) => {
      let query = selectPlaces(database.read).orderBy('name').orderBy('id');
      if (bbox) query = query.where(withinBox(bbox, 'lat', 'lng'));
      if (kind?.length) query = query.where('kind', 'in', kind);
      if (mine) query = query.where('created_by', '=', user?.id ?? '');
      const { rows, more } = await readPage(query, page, CAPS.placesPerPage);
      return { places: rows.map((row) => presentPlace(row, user)), more };
    });
    router.handle(listNearestPlacesRoute, async ({ user, query }) => {
      const rows = await findNearestPlaces(database.read, query, { limit: NEAREST_SHOWN });
      return { places: rows.map((row) => presentPlace(row, user)) };
    });
    router.handle(getPlaceRoute, async ({ user, params }) =>
      presentPlace(await readPlace(database.read, params.id), user),
    );

    router.create(createPlaceRoute, async ({ user, body }) => {
      const [result] = await database.write((tx) => savePlaces(tx, user, [body]));
      if (result?.record.created_by !== user.id) throw new Refusal('id_taken');
      return { ...result, record: presentPlace(result.record, user) };
    });
    router.handle(editPlaceRoute, ({ user, params, body }) =>
      change(user, params.id, placeColumns(body)),
    );
    router.handle(markPlaceSuppliedRoute, ({ user, params }) =>
      change(user, params.id, { supplied_at: clock() }),
    );
    router.handle(removePlaceRoute, async ({ user, params }) => {
      await change(user, params.id, { removed: 1 });
    });
  },
  markers: placeMarkers,
};
