import { accounts } from './accounts';
import { admin } from './admin';
import { alerts } from './alerts';
import { calls } from './calls';
import { dashboard } from './dashboard';
import { disasters } from './disasters';
import { duplicates } from './duplicates';
import { errors } from './errors';
import { family } from './family';
import { followUps } from './follow-ups';
import { format } from './format';
import { history } from './history';
import { imports } from './imports';
import { inbox } from './inbox';
import { intake } from './intake';
import { languages } from './languages';
import { lite } from './lite';
import { location } from './location';
import { map } from './map';
import { menu } from './menu';
import { moderation } from './moderation';
import { navigation } from './navigation';
import { outbox } from './outbox';
import { places } from './places';
import { requests } from './requests';
import { responders } from './responders';
import { statuses } from './statuses';
import { supplies } from './supplies';
import { terms } from './terms';
import { textMessages } from './text-messages';
import { threads } from './threads';
import { tiles } from './tiles';
import { ui } from './ui';

/** The source catalogue. Every other language has the same keys. */
export const english = {
  ...admin,
  ...alerts,
  ...errors,
  ...history,
  ...menu,
  ...languages,
  ...inbox,
  ...accounts,
  ...imports,
  ...intake,
  ...textMessages,
  ...lite,
  ...dashboard,
  ...duplicates,
  ...followUps,
  ...calls,
  ...navigation,
  ...format,
  ...map,
  ...location,
  ...outbox,
  ...disasters,
  ...tiles,
  ...places,
  ...moderation,
  ...family,
  ...supplies,
  ...terms,
  ...responders,
  ...statuses,
  ...threads,
  ...requests,
  ...ui,
};
