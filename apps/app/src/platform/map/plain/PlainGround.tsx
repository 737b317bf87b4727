import { pixelsPerDegree, toPixel } from '../projection';
import { Path, Polygon, Svg } from '../svg';
import type { Camera, CanvasArea, Size } from '../types';

const GRID_PIXELS = 64;

/** Lines fixed to the ground, so that panning and zooming can be seen on an empty map. */
function gridPath(camera: Camera, size: Size): string {
  const spacing = GRID_PIXELS * 2 ** (camera.zoom % 1);
  const origin = toPixel({ lat: 0, lng: 0 }, camera, size);
  const lines = [];
  for (let x = origin.x % spacing; x < size.width; x += spacing)
    lines.push(`M${x} 0V${size.height}`);
  for (let y = origin.y % spacing; y < size.height; y += spacing)
    lines.push(`M0 ${y}H${size.width}`);
  return lines.join('');
}

/** Measured from the first corner, so that an area is not torn at the far side of the globe. */
function cornersOf({ outline }: CanvasArea, camera: Camera, size: Size): string {
  const [first = camera.center] = outline;
  const start = toPixel(first, camera, size).x;
  return outline
    .map((corner) => {
      const x = start + (corner.lng - first.lng) * pixelsPerDegree(camera.zoom);
      return `${x},${toPixel(corner, camera, size).y}`;
    })
    .join(' ');
}

interface PlainGroundProps {
  camera: Camera;
  size: Size;
  areas: CanvasArea[];
  gridColor: string;
}

export function PlainGround({ camera, size, areas, gridColor }: PlainGroundProps) {
  return (
    <Svg width={size.width} height={size.height} aria-hidden>
      <Path d={gridPath(camera, size)} stroke={gridColor} />
      {areas.map((area) => (
        <Polygon
          key={area.id}
          points={cornersOf(area, camera, size)}
          fill={area.color}
          fillOpacity={area.fillOpacity}
          stroke={area.color}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
