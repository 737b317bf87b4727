import { DEFAULT_SERVER } from '../platform/defaultServer';
import { usePreference } from './usePreference';

export function useServer() {
  const [chosen, choose, isLoaded] = usePreference<string | null>('server', null);
  return { server: (chosen ?? DEFAULT_SERVER).replace(/\/+$/, ''), choose, isLoaded };
}
