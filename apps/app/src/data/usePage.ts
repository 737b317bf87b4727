import { useState } from 'react';

/** The page of a list. It goes back to the first when `listKey`, which names the list, changes. */
export function usePage(listKey: string | undefined) {
  const [turned, setTurned] = useState({ listKey, page: 0 });
  if (turned.listKey !== listKey) setTurned({ listKey, page: 0 });
  return {
    page: turned.listKey === listKey ? turned.page : 0,
    turnTo: (page: number) => setTurned({ listKey, page }),
  };
}
