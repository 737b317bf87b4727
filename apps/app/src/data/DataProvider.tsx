import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { OfflineCopies } from './OfflineCopies';
import { openClient, type OpenClient } from './openClient';
import { ClientContext } from './useClient';
import { useServer } from './useServer';

interface DataProviderProps {
  /** The server words its errors in it. */
  language?: string;
  children: ReactNode;
}

/** Renders once the stored session and outbox are read, and afresh when the server changes. */
export function DataProvider({ language = 'en', children }: DataProviderProps) {
  const { server, isLoaded } = useServer();
  const [open, setOpen] = useState<OpenClient>();
  const currentLanguage = useEffectEvent(() => language);

  useEffect(() => {
    if (!isLoaded) return undefined;
    let isCurrent = true;
    const opening = openClient(server, () => currentLanguage());
    void opening.then((opened) => isCurrent && setOpen(opened));
    return () => {
      isCurrent = false;
      void opening.then((opened) => opened.close());
    };
  }, [server, isLoaded]);

  if (open?.client.server !== server) return null;
  return (
    <ClientContext value={open.client}>
      <QueryClientProvider client={open.queries}>
        {children}
        <OfflineCopies />
      </QueryClientProvider>
    </ClientContext>
  );
}
