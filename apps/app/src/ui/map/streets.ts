import { NO_STREETS } from '@relief/domain/tiles/streetMap';
import { createContext } from 'react';

/** The street map that the server offers, for every map in the app. */
export const StreetsContext = createContext(NO_STREETS);
