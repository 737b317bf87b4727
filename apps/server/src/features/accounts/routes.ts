import {
  changePasswordRoute,
  createRecoveryCodeRoute,
  deleteAccountRoute,
  getMeRoute,
  recoverAccountRoute,
  signInRoute,
  signOutRoute,
  signUpRoute,
  updateProfileRoute,
} from '@relief/domain/accounts/routes';
import { Refusal } from '@relief/domain/errors';

import { lockActor } from '../../auth/actor';
import { hashPassword } from '../../auth/passwords';
import { endTokens } from '../../auth/tokens';
import { bearerToken, type Router } from '../../http/router';
import type { Services } from '../../services';
import { changeAccount, deleteAccount, presentUser, readUser } from './commands';
import { createRecoveryCode, recoverAccount, requirePassword, signIn, signUp } from './credentials';

export function registerAccountRoutes(router: Router, { database }: Services): void {
  router.create(signUpRoute, async ({ body }) => ({
    record: await signUp(database, body),
    created: true,
  }));
  router.handle(signInRoute, ({ body }) => signIn(database, body));
  router.handle(recoverAccountRoute, ({ body }) => recoverAccount(database, body));
  router.handle(signOutRoute, ({ user, request }) =>
    database.write((tx) => endTokens(tx, user.id, { only: bearerToken(request) })),
  );

  router.handle(getMeRoute, async ({ user }) =>
    presentUser(await readUser(database.read, user.id)),
  );

  router.handle(updateProfileRoute, ({ user, body }) =>
    database.write(async (tx) => {
      const current = await lockActor(tx, user);
      const switchable = current.user_type === 'citizen' || current.user_type === 'responder';
      if (body.userType && !switchable) throw new Refusal('type_not_switchable');
      const changed = await changeAccount(tx, user, user.id, {
        display_name: body.displayName ?? current.display_name,
        phone: body.phone === undefined ? current.phone : body.phone,
        user_type: body.userType ?? current.user_type,
      });
      return presentUser(changed);
    }),
  );

  router.handle(changePasswordRoute, async ({ user, body, request }) => {
    await requirePassword(database, user, body.password);
    const passwordHash = await hashPassword(body.newPassword);
    await database.write(async (tx) => {
      // Whoever knew the old password could have made the recovery code.
      await changeAccount(tx, user, user.id, { password_hash: passwordHash, recovery_hash: null });
      await endTokens(tx, user.id, { except: bearerToken(request) });
    });
  });

  router.handle(createRecoveryCodeRoute, async ({ user, body }) => {
    await requirePassword(database, user, body.password);
    const { code, hash } = createRecoveryCode();
    await database.write((tx) => changeAccount(tx, user, user.id, { recovery_hash: hash }));
    return { recoveryCode: code };
  });

  router.handle(deleteAccountRoute, async ({ user, body }) => {
    await requirePassword(database, user, body.password);
    await database.write(async (tx) => deleteAccount(tx, await lockActor(tx, user)));
  });
}
