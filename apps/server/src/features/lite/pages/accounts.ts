import { signInRoute, signUpRoute } from '@relief/domain/accounts/routes';
import type { SignedIn } from '@relief/domain/accounts/user';
import { TEXT_LENGTHS } from '@relief/domain/limits';

import { endTokens } from '../../../auth/tokens';
import { signIn, signUp } from '../../accounts/index';
import { checkbox, passwordInput, postForm, radios, textInput } from '../controls';
import { dropSession, keepSession, sessionToken } from '../cookies';
import { html, type Content } from '../html';
import { nextPath, PATHS, withQuery } from '../paths';
import type { Handler, Screen } from '../site';
import type { Visit } from '../visit';

/** The other types work in the full app alone. */
const USER_TYPES = ['citizen', 'responder'] as const;

const onward = ({ query }: Visit) => nextPath(query) ?? PATHS.home;
const keepingNext = ({ query }: Visit, path: string) => withQuery(path, { next: nextPath(query) });

const unlessSignedIn =
  (handler: Handler): Handler =>
  (visit) =>
    visit.user ? onward(visit) : handler(visit);

/** Leads a visitor to sign-up and back. A post is shown as it is, so that its text is not lost. */
export const withAccount =
  (show: Handler): Handler =>
  (visit) => {
    const { user, request } = visit;
    if (user || request.method === 'POST') return show(visit);
    return withQuery(PATHS.signUp, { next: request.url.split('?')[0] });
  };

function enter(visit: Visit, { token }: SignedIn): string {
  keepSession(visit.reply, token, 'shared' in visit.typed);
  return onward(visit);
}

function nameInput(visit: Visit, hint?: string): Content {
  const field = { name: 'name', label: visit.t('accounts.name'), hint };
  return textInput(visit, field, html`autocomplete="username" required`);
}

function sharedDevice({ t, typed }: Visit): Content {
  const option = { value: 'shared', label: t('accounts.shared'), about: t('accounts.sharedHint') };
  return checkbox(option, 'shared' in typed);
}

function signUpFields(visit: Visit): Content {
  const { t } = visit;
  const hint = t('accounts.passwordHint', { limit: TEXT_LENGTHS.passwordMinimum });
  return [
    nameInput(visit, t('accounts.nameHint')),
    passwordInput(visit, { name: 'password', label: t('accounts.password'), hint }, 'new'),
    textInput(
      visit,
      { name: 'phone', label: t('accounts.phone'), hint: t('accounts.phoneHint') },
      html`type="tel" autocomplete="tel"`,
    ),
    radios(
      visit,
      { name: 'userType', label: t('accounts.userType'), initial: 'citizen' },
      USER_TYPES.map((value) => ({
        value,
        label: t(`userType.${value}`),
        about: t(`accounts.about.${value}`),
      })),
    ),
    sharedDevice(visit),
    html`<button>${t('accounts.signUp')}</button>`,
  ];
}

export const signUpScreen: Screen = {
  path: PATHS.signUp,
  show: unlessSignedIn((visit) => ({
    title: visit.t('accounts.signUp'),
    body: html`<p>${visit.t('lite.accountFirst')}</p>
      <a class="link" href="${keepingNext(visit, PATHS.signIn)}">${visit.t('lite.haveAccount')}</a>
      ${postForm(visit, keepingNext(visit, PATHS.signUp), signUpFields(visit))}`,
  })),
  submit: unlessSignedIn(async (visit) =>
    enter(visit, await signUp(visit.services.database, signUpRoute.body.parse(visit.typed))),
  ),
};

export const signInScreen: Screen = {
  path: PATHS.signIn,
  show: unlessSignedIn((visit) => {
    const { t } = visit;
    const form = postForm(visit, keepingNext(visit, PATHS.signIn), [
      nameInput(visit),
      passwordInput(visit, { name: 'password', label: t('accounts.password') }, 'current'),
      sharedDevice(visit),
      html`<button>${t('accounts.signIn')}</button>`,
    ]);
    const signUpPath = keepingNext(visit, PATHS.signUp);
    return {
      title: t('accounts.signIn'),
      body: [form, html`<a class="link" href="${signUpPath}">${t('lite.needAccount')}</a>`],
    };
  }),
  submit: unlessSignedIn(async (visit) =>
    enter(visit, await signIn(visit.services.database, signInRoute.body.parse(visit.typed))),
  ),
};

export const signOutScreen: Screen = {
  path: PATHS.signOut,
  async submit({ services, user, request, reply }) {
    const only = sessionToken(request);
    if (user) await services.database.write((tx) => endTokens(tx, user.id, { only }));
    dropSession(reply);
    return PATHS.home;
  },
};
