import {
  answerOfferRoute,
  joinThreadRoute,
  listMessagesRoute,
  listOffersRoute,
  offerHelpRoute,
  sendMessageRoute,
  sendToResponderRoute,
} from '@relief/domain/threads/routes';

import { People } from '../../auth/people';
import type { Feature } from '../../feature';
import { lockRequest } from '../requests/index';
import { endOffersBetween } from './blocking';
import { addMember, readableAfter } from './members';
import { presentMessage, readThread, sendMessage } from './messages';
import { answerOffer, listOffers, offerHelp, presentOffer, sendToResponder } from './offers';

export { readableAfter } from './members';
export { readThread, sendMessage } from './messages';
export { offerHelp } from './offers';

export const threads: Feature = {
  routes(router, { database }) {
    router.handle(listMessagesRoute, ({ user, params }) =>
      readThread(database.read, user, params.id),
    );
    router.create(sendMessageRoute, async ({ user, params, body }) => {
      const result = await database.write((tx) => sendMessage(tx, user, params.id, body));
      return { ...result, record: presentMessage(result.record, People.of(user), user) };
    });
    router.handle(joinThreadRoute, ({ user, params }) =>
      database.write(async (tx) => {
        const request = await lockRequest(tx, params.id);
        if (request.user_id !== user.id) await addMember(tx, params.id, user.id, 'coordinator');
      }),
    );

    router.create(offerHelpRoute, async ({ user, params, body }) => {
      const result = await database.write((tx) => offerHelp(tx, user, params.id, body));
      return { ...result, record: presentOffer(result.record, People.of(user), user) };
    });
    router.handle(listOffersRoute, async ({ user, params }) => ({
      offers: await listOffers(database.read, user, params.id),
    }));
    router.handle(answerOfferRoute, async ({ user, params, body }) => {
      const offer = await database.write((tx) => answerOffer(tx, user, params.id, body.state));
      return presentOffer(offer, await People.load(database.read, [offer.helper_id]), user);
    });
    router.handle(sendToResponderRoute, ({ user, params, body }) =>
      database.write((tx) => sendToResponder(tx, user, params.id, body.responderId)),
    );
  },

  channel: {
    prefix: 'request',
    async mayRead(db, user, id) {
      const query = db.selectFrom('requests').selectAll().where('id', '=', id);
      const request = await query.executeTakeFirst();
      return request !== undefined && (await readableAfter(db, request, user)) !== null;
    },
  },

  reactions: {
    userBlocked: endOffersBetween,
    async accountDeleted({ db }, { user }) {
      await db.updateTable('messages').set({ body: '' }).where('sender_id', '=', user.id).execute();
      await db.deleteFrom('offers').where('helper_id', '=', user.id).execute();
    },
  },
};
