import { hasRole } from '@relief/domain/accounts/roles';
import { areaCenter } from '@relief/domain/geo/area';
import { boxAround } from '@relief/domain/geo/box';
import { distanceKm } from '@relief/domain/geo/point';
import {
  getSupplyBoardRoute,
  listMyShipmentsRoute,
  listRequestShipmentsRoute,
  logShipmentRoute,
  updateShipmentRoute,
} from '@relief/domain/supplies/routes';
import { SUPPLIERS } from '@relief/domain/supplies/shipment';
import { sql } from 'kysely';

import type { Actor } from '../../auth/actor';
import { readPage } from '../../db/page';
import type { ShipmentRow } from '../../db/rows/supplies';
import { withinBox } from '../../db/within-box';
import type { Feature } from '../../feature';
import { readRequest, requireVisible } from '../requests/index';
import { eraseShipments, logShipment, selectShipments, updateShipment } from './commands';
import { loadShipmentViewer, publicDestination, viewNotices } from './view';

export { logShipment } from './commands';

const AREAS_SHOWN = 100;
const INCOMING_SHOWN = 200;

export const supplies: Feature = {
  routes(router, services) {
    const { database, mapIndex, geocoder } = services;
    const viewAll = async (rows: ShipmentRow[], user: Actor) =>
      rows.map(await loadShipmentViewer(services, rows, user));
    const view = async (row: ShipmentRow, user: Actor) =>
      (await loadShipmentViewer(services, [row], user))(row);

    router.handle(
      getSupplyBoardRoute,
      async ({ user, query: { radiusKm, category, ...center } }) => {
        const open = { states: ['open'], category, within: { center, radiusKm } };
        const demand = mapIndex.countRequestsByArea(open, AREAS_SHOWN);
        const areas = demand.areas.map((counts) => ({
          id: counts.area,
          ...areaCenter(counts.area),
          town: geocoder.townOfArea(counts.area),
          count: counts.count,
          headcount: counts.headcount,
          headcountByCategory: counts.headcountByCategory,
        }));
        const { count, headcount } = demand.total;
        const inBox = await selectShipments(database.read)
          .where('state', '=', 'planned')
          .where(withinBox(boxAround(center, radiusKm), 'public_lat', 'public_lng'))
          .orderBy('eta')
          .limit(INCOMING_SHOWN)
          .execute();
        const planned = inBox.filter(
          (row) => distanceKm(center, publicDestination(row)) <= radiusKm,
        );
        return { count, headcount, areas, incoming: await viewAll(planned, user) };
      },
    );

    router.create(logShipmentRoute, async ({ user, body }) => {
      const result = await database.write((tx) => logShipment(tx, user, body));
      return { ...result, record: await view(result.record, user) };
    });
    router.handle(updateShipmentRoute, async ({ user, params, body }) =>
      view(await database.write((tx) => updateShipment(tx, user, params.id, body)), user),
    );

    router.handle(listMyShipmentsRoute, async ({ user, query }) => {
      const own = selectShipments(database.read)
        .where('user_id', '=', user.id)
        .orderBy(sql`state != 'planned'`)
        .orderBy('created_at', 'desc')
        .orderBy('id');
      const { rows, more } = await readPage(own, query.page);
      return { shipments: await viewAll(rows, user), more };
    });
    router.handle(listRequestShipmentsRoute, async ({ user, params }) => {
      requireVisible(await readRequest(database.read, params.id), user);
      const rows = await selectShipments(database.read)
        .innerJoin('shipment_requests', 'shipment_id', 'id')
        .where('request_id', '=', params.id)
        .orderBy('eta')
        .limit(INCOMING_SHOWN)
        .execute();
      return { shipments: await viewNotices(database.read, rows) };
    });
  },
  channel: { prefix: 'suppliers', mayRead: async (_db, user) => hasRole(user, ...SUPPLIERS) },
  reactions: { accountDeleted: eraseShipments },
};
