import type { StyleSpecification } from 'maplibre-gl';

/**
 * The offline copy of the page carries the security policy of the day it was saved, which cannot
 * know a style chosen since. This gives it today's headers, for the next load.
 */
async function renewSavedPolicy(): Promise<void> {
  if (!('caches' in globalThis)) return;
  const { ok, headers } = await fetch('/', { method: 'HEAD', cache: 'no-store' });
  const policy = headers.get('content-security-policy');
  if (!ok || !policy) return;
  for (const name of await caches.keys()) {
    const cache = await caches.open(name);
    for (const request of await cache.keys('/index.html', { ignoreSearch: true })) {
      const saved = await cache.match(request);
      if (!saved) continue;
      const renewed = new Response(await saved.blob(), saved);
      renewed.headers.set('content-security-policy', policy);
      await cache.put(request, renewed);
    }
  }
}

export async function onlineStyle(url: string): Promise<StyleSpecification | undefined> {
  try {
    const style = (await (await fetch(url)).json()) as StyleSpecification;
    return Array.isArray(style.layers) ? style : undefined;
  } catch {
    await renewSavedPolicy();
    return undefined;
  }
}
