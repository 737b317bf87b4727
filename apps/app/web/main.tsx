import './withoutEval';
import { startTransition } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { keepForOffline } from './keepForOffline';

const root = createRoot(document.getElementById('root')!);
// In slices, so that the link to the text-only version can be pressed meanwhile.
startTransition(() => root.render(<App />));
keepForOffline();
