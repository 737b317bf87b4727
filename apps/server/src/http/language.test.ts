import { expect, test } from 'vitest';

import { testServer } from '../testing/use-test-server';

async function errorIn(url: string, acceptLanguage: string): Promise<string> {
  const reply = await fetch(`${url}/api/me`, { headers: { 'accept-language': acceptLanguage } });
  return (await reply.json()).error.message;
}

test('an error is worded in the best language that the caller accepts', async () => {
  const { url } = await testServer();
  expect(await errorIn(url, 'es-MX,es;q=0.9,en;q=0.8')).toBe('Inicie sesión para continuar.');
  expect(await errorIn(url, 'de, en;q=0.2, fr;q=0.5')).toBe('Connectez-vous pour continuer.');
  expect(await errorIn(url, 'ar')).toBe('سجّل الدخول للمتابعة.');
  for (const header of ['de', '*', 'es;q=0', ';;,=', '../locales/es', 'x,'.repeat(3000)])
    expect(await errorIn(url, header)).toBe('Sign in to continue.');
});

test('a reply that a shared cache may keep varies by language', async () => {
  const { viewer } = await testServer();
  const { headers } = await viewer.get('/api/config');
  expect(headers.get('vary')).toContain('accept-language');
});

test('/lite follows the browser until a language is chosen, and then keeps the choice', async () => {
  const { url } = await testServer();
  const visit = (path: string, cookie = '') =>
    fetch(url + path, { headers: { 'accept-language': 'fr', cookie } });

  const first = await (await visit('/lite/sign-in?next=x&lang=unknown')).text();
  expect(first).toContain('<html lang="fr" dir="ltr">');
  expect(first).toContain('href="?next=x&amp;lang=ar"');

  const chosen = await visit('/lite?lang=ar');
  expect(await chosen.text()).toContain('<html lang="ar" dir="rtl">');
  expect(chosen.headers.get('cache-control')).toBe('no-store');

  const cookies = chosen.headers.getSetCookie().map((cookie) => cookie.split(';')[0]);
  const next = await (await visit('/lite/sign-in', cookies.join('; '))).text();
  expect(next).toContain('<h1>تسجيل الدخول</h1>');
});
