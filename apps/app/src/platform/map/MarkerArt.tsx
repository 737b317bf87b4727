import { memo, type Ref } from 'react';

import { Circle, G, Path, Svg, Text } from './svg';
import type { MarkerFace, Pixel } from './types';

/** Every marker is drawn in a square of this side, which is also its touch target. */
export const MARKER_SIZE = 48;

const MIDDLE = MARKER_SIZE / 2;
const PIN_HEAD_Y = 21;
const PIN_TIP_Y = 44;
const SYSTEM_FONTS = 'system-ui, sans-serif';

function circle(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${MIDDLE - radius} ${MIDDLE}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

const SHAPES = {
  pin: { path: `M24 ${PIN_TIP_Y}L12.7 32.3a16 16 0 1 1 22.6 0Z`, stroke: 2, icon: 18 },
  circle: { path: circle(14), stroke: 2, icon: 16 },
  square: {
    path: 'M17 11h14a6 6 0 0 1 6 6v14a6 6 0 0 1-6 6H17a6 6 0 0 1-6-6V17a6 6 0 0 1 6-6Z',
    stroke: 2,
    icon: 16,
  },
  cluster: { path: circle(19), stroke: 4, icon: 0 },
  dot: { path: circle(7), stroke: 3, icon: 0 },
} as const;

/** The pixel of the drawing that sits on the marker's position. */
export function anchorOf({ shape }: MarkerFace): Pixel {
  return { x: MIDDLE, y: shape === 'pin' ? PIN_TIP_Y : MIDDLE };
}

/** The dot of the device's position opens nothing. */
export function isPressable({ shape }: MarkerFace): boolean {
  return shape !== 'dot';
}

/** Equal for faces that look the same. */
export function faceKey({ shape, fill, outline, ink, icon, count, alert, halo }: MarkerFace) {
  return [shape, fill, outline, ink, icon?.displayName, count, alert, halo].join('|');
}

/** Selected markers lie on top, then the urgent ones. */
export function stackingOrder({ shape, alert, halo }: MarkerFace): number {
  if (halo) return 4;
  if (alert) return 3;
  return shape === 'dot' ? 1 : 2;
}

interface MarkerArtProps {
  face: MarkerFace;
  size?: number;
  ref?: Ref<Svg>;
}

function Art({ face, size = MARKER_SIZE, ref }: MarkerArtProps) {
  const { path, stroke, icon: iconSize } = SHAPES[face.shape];
  const iconY = (face.shape === 'pin' ? PIN_HEAD_Y : MIDDLE) - iconSize / 2;
  return (
    <Svg
      ref={ref}
      width={size}
      height={size}
      viewBox="0 0 48 48"
      strokeLinejoin="round"
      aria-hidden
    >
      <Path
        d={path}
        transform="translate(0 1)"
        stroke="#000"
        strokeOpacity={0.16}
        strokeWidth={stroke + 2.5}
      />
      {face.halo && <Path d={path} stroke={face.halo} strokeWidth={stroke + 6} />}
      <Path d={path} fill={face.fill} stroke={face.outline} strokeWidth={stroke} />
      {face.icon && (
        <G transform={`translate(${MIDDLE - iconSize / 2} ${iconY})`}>
          <face.icon size={iconSize} color={face.ink} strokeWidth={2.25} />
        </G>
      )}
      {face.count && (
        <Text
          x={MIDDLE}
          y={MIDDLE + 4.75}
          fill={face.ink}
          fontFamily={SYSTEM_FONTS}
          fontSize={face.count.length > 3 ? 11.5 : 13.5}
          fontWeight="700"
          textAnchor="middle"
        >
          {face.count}
        </Text>
      )}
      {face.alert && (
        <G stroke={face.alert} strokeLinecap="round">
          <Circle cx={38} cy={9} r={7} fill="#FFF" strokeWidth={1.25} />
          <Path d="M38 5.5v4M38 12.5v.01" strokeWidth={2} />
        </G>
      )}
    </Svg>
  );
}

/** Faces are made anew whenever the map changes, and nearly all look as they did. */
export const MarkerArt = memo(
  Art,
  (before, after) => before.size === after.size && faceKey(before.face) === faceKey(after.face),
);
