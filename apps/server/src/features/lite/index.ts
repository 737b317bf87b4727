import fastifyCookie from '@fastify/cookie';
import fastifyFormBody from '@fastify/formbody';
import { Refusal } from '@relief/domain/errors';

import type { Feature } from '../../feature';
import { followLanguageChoice } from './language-choice';
import { signInScreen, signOutScreen, signUpScreen } from './pages/accounts';
import { alertScreen, alertsScreen } from './pages/alerts';
import { askScreen } from './pages/ask';
import { editScreen } from './pages/edit';
import { homeScreen } from './pages/home';
import { messagesScreen } from './pages/messages';
import { mineScreen } from './pages/mine';
import { requestScreen } from './pages/request';
import { statusScreen } from './pages/status';
import { PATHS } from './paths';
import { serveScreens, type Screen } from './site';

export const SCREENS: Screen[] = [
  homeScreen,
  alertsScreen,
  alertScreen,
  signUpScreen,
  signInScreen,
  signOutScreen,
  askScreen,
  statusScreen,
  mineScreen,
  requestScreen,
  editScreen,
  messagesScreen,
  { path: `${PATHS.home}/`, show: () => PATHS.home },
  { path: `${PATHS.home}/*`, show: () => Promise.reject(new Refusal('not_found')) },
];

export const lite: Feature = {
  routes(router, services) {
    // In a scope of their own, so that the API takes neither cookies nor forms.
    void router.app.register(async (pages) => {
      await pages.register(fastifyCookie);
      await pages.register(fastifyFormBody);
      followLanguageChoice(pages);
      serveScreens(pages, services, SCREENS);
    });
  },
};
