import { getConfigRoute, setEmergencyNumberRoute } from '@relief/domain/config/routes';

import type { Queries } from '../../db/engine';
import { readMeta, writeMeta } from '../../db/meta';
import type { Feature } from '../../feature';
import { recordAudit } from '../audit/index';

const EMERGENCY_NUMBER = 'emergency_number';

export const readEmergencyNumber = (db: Queries) => readMeta(db, EMERGENCY_NUMBER);

export const config: Feature = {
  routes(router, { database, settings }) {
    router.handle(getConfigRoute, async () => ({
      demo: settings.demo,
      emergencyNumber: await readEmergencyNumber(database.read),
      posthog: settings.posthogKey
        ? { key: settings.posthogKey, host: settings.posthogHost }
        : null,
    }));
    router.handle(setEmergencyNumberRoute, ({ user, body }) =>
      database.write(async (tx) => {
        await writeMeta(tx.db, EMERGENCY_NUMBER, body.emergencyNumber ?? null);
        await recordAudit(tx, user, 'settings_changed');
      }),
    );
  },
};
