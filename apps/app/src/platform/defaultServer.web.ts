export const DEFAULT_SERVER = location.origin;

/** In a browser, another server is another address. */
export const CAN_CHOOSE_SERVER = false;
