/** Set with `EXPO_PUBLIC_SERVER_URL` when the app is built. */
export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080';

export const CAN_CHOOSE_SERVER: boolean = true;
