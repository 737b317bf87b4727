import { becomeFirstAdministratorRoute } from '@relief/domain/accounts/routes';
import {
  getSetupRoute,
  listUsersRoute,
  resetPasswordRoute,
  USER_ACTIONS,
  userActionRoute,
} from '@relief/domain/admin/routes';
import { nameKey } from '@relief/domain/text';

import { containsText } from '../../db/contains-text';
import { readPage } from '../../db/page';
import type { UserRow } from '../../db/rows/core';
import type { Feature } from '../../feature';
import { presentUser } from '../accounts/index';
import { useSetupCode } from './administrators';
import { actOnUser, resetPassword } from './commands';

export { createSetupCode, grantAdministrator } from './administrators';
export { actOnUser } from './commands';

/** A profile's phone number is for the active responder alone, so administrators do not get it. */
function presentManagedUser(row: UserRow) {
  const { phone: _phone, ...user } = presentUser(row);
  return { ...user, suspended: row.suspended === 1 };
}

export const admin: Feature = {
  routes(router, { database }) {
    router.handle(becomeFirstAdministratorRoute, async ({ user, body }) =>
      presentUser(await database.write((tx) => useSetupCode(tx, user, body.code))),
    );

    router.handle(getSetupRoute, async () => {
      const hasRows = async (table: 'disasters' | 'streets') =>
        (await database.read.selectFrom(table).selectAll().limit(1).execute()).length > 0;
      return { event: await hasRows('disasters'), addresses: await hasRows('streets') };
    });

    router.handle(listUsersRoute, async ({ query: { show, search, page } }) => {
      let users = database.read.selectFrom('users').selectAll().where('deleted', '=', 0);
      if (show === 'pending') users = users.where((user) => user('approved', '=', user.lit(0)));
      if (show !== 'all') users = users.where('suspended', '=', show === 'suspended' ? 1 : 0);
      if (search) users = users.where(containsText('name_key', nameKey(search)));
      const { rows, more } = await readPage(
        users.orderBy('created_at', 'desc').orderBy('id'),
        page,
      );
      return { users: rows.map(presentManagedUser), more };
    });

    for (const action of USER_ACTIONS) {
      router.handle(userActionRoute(action), async ({ user, params, body }) =>
        presentManagedUser(
          await database.write((tx) => actOnUser(tx, user, params.id, action, body.reason)),
        ),
      );
    }
    router.handle(resetPasswordRoute, ({ user, params }) =>
      database.write((tx) => resetPassword(tx, user, params.id)),
    );
  },
};
