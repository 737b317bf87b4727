// Hermes has no Intl.PluralRules, which the translator needs.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';

import { App } from './src/App';

registerRootComponent(App);
