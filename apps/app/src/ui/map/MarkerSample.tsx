import { MarkerArt } from '../../platform/map/MarkerArt';
import { useTheme } from '../theme';
import { clusterFace, faceOf } from './faces';
import type { MarkerLook } from './mapItem';

/** A marker away from the map, as in the legend. */
export function MarkerSample({ look, size }: { look: MarkerLook; size?: number }) {
  return <MarkerArt face={faceOf(look, useTheme().colors)} size={size} />;
}

export function ClusterSample(props: { count: number; critical: boolean; size?: number }) {
  const face = clusterFace(props.count, props.critical, useTheme().colors);
  return <MarkerArt face={face} size={props.size} />;
}
