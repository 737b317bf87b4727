import type { Category, Need } from '../requests/vocabulary';
import type { Responder } from '../responders/responder';
import type { Candidate } from './routes';

/** What decides who suits a request. */
interface Job {
  category: Category;
  headcount: number;
  needs: readonly Need[];
}

/** How far out of the way each drawback is worth going, in km. */
const DETOUR_KM = { perJobInHand: 5, stale: 10, unverified: 2 };

function callsFor({ category, needs }: Job): Candidate['lacks'] {
  const wanted: Candidate['lacks'] = [];
  if (needs.includes('boat')) wanted.push('boat');
  else if (needs.includes('wheelchair')) wanted.push('truck');
  if (category === 'medical' || needs.includes('oxygen')) wanted.push('medical_training');
  if (category === 'transport') wanted.push('seats');
  return wanted;
}

/** Jobs are done one after another, so the seats need only hold each party. */
export function lackedFor(
  jobs: readonly Job[],
  { equipment, seats }: Pick<Responder, 'equipment' | 'seats'>,
): Candidate['lacks'] {
  const lacked = jobs.flatMap((job) =>
    callsFor(job).filter((item) =>
      item === 'seats' ? seats < job.headcount : !equipment.includes(item),
    ),
  );
  return [...new Set(lacked)];
}

function effortKm({ distanceKm, load, stale, responder }: Candidate): number {
  return (
    distanceKm +
    load * DETOUR_KM.perJobInHand +
    (stale ? DETOUR_KM.stale : 0) +
    (responder.verified ? 0 : DETOUR_KM.unverified)
  );
}

/** Those who have not passed on it, then those who lack least, then the nearest and least busy. */
export function bySuitability(one: Candidate, other: Candidate): number {
  return (
    Number(one.passed) - Number(other.passed) ||
    one.lacks.length - other.lacks.length ||
    effortKm(one) - effortKm(other)
  );
}
