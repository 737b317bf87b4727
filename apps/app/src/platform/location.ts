import { PERIODS } from '@relief/domain/limits';

import { locationSensor } from './locationSensor';
import type { DevicePosition, Fix, FixResult } from './locationTypes';

export const { getPermission, requestPermission } = locationSensor;

function toFix({ coords, timestamp }: DevicePosition): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMetres: coords.accuracy,
    takenAt: timestamp,
  };
}

async function readFix(): Promise<FixResult> {
  try {
    return { ok: true, fix: toFix(await locationSensor.read()) };
  } catch {
    return { ok: false, reason: (await getPermission()) === 'denied' ? 'denied' : 'unavailable' };
  }
}

/**
 * One position, or the reason that there is none within 15 s. The device asks for permission if
 * the user has not decided yet; call `getPermission` first where a prompt would be a surprise.
 */
export async function getFix(): Promise<FixResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<FixResult>((resolve) => {
    timer = setTimeout(() => resolve({ ok: false, reason: 'timeout' }), PERIODS.positionFixTimeout);
  });
  const attempt = async (): Promise<FixResult> => {
    const known = await getPermission();
    const permission = known === 'undetermined' ? await requestPermission() : known;
    return permission === 'granted' ? readFix() : { ok: false, reason: 'denied' };
  };
  return Promise.race([attempt(), timeout]).finally(() => clearTimeout(timer));
}

/** Reports the position as it changes, until the returned function is called. */
export function watchPosition(listener: (fix: Fix) => void): () => void {
  return locationSensor.watch((position) => listener(toFix(position)));
}
