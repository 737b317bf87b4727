import { Platform } from 'react-native';

import { NativeMap } from './native/NativeMap';
import { PlainMap } from './plain/PlainMap';

/** Google's map crashes the app at once when the build has no key for it. */
const hasNativeMap = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY);

export const MapCanvas = hasNativeMap ? NativeMap : PlainMap;
