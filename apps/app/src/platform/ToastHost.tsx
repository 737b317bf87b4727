/** Phones draw toasts natively, so there is nothing to mount. */
export function ToastHost() {
  return null;
}
