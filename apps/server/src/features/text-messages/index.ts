import type { Feature } from '../../feature';
import { serveSmsGateway } from './sms-gateway';
import { serveTwilio } from './twilio';

export { queueText } from './take-text';

export const textMessages: Feature = {
  routes({ app }, services) {
    // Each in a scope of its own, since each reads bodies in its own way.
    void app.register((scope) => serveTwilio(scope, services));
    void app.register(async (scope) => serveSmsGateway(scope, services));
  },
};
