export const LINK_FRAGMENT = location.hash.slice(1);
