interface PermissionReport {
  granted: boolean;
  canAskAgain: boolean;
}

/**
 * Android reports "denied" for notifications before it has ever asked, and for the location once
 * "Only this time" has run out. So go by whether the app can still ask.
 */
export function toPermission({ granted, canAskAgain }: PermissionReport) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
