import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { Pixel } from '../types';

/** How far the fingers have moved, and how much further apart they are. */
export interface Drag extends Pixel {
  scale: number;
}

interface Grip extends Pixel {
  spread: number;
  fingers: number;
}

const AT_REST: Drag = { x: 0, y: 0, scale: 1 };
const TAP_SLOP_PIXELS = 6;

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    fingers: nativeEvent.touches.length,
  };
}

/** Follows a drag or a pinch. A touch that stays in place is a tap. */
export function useDrag(onDrop: (drag: Drag) => void, onTap?: (pixel: Pixel) => void) {
  const [drag, setDrag] = useState(AT_REST);
  const gesture = useRef<{ grip: Grip; total: Drag; start: Pixel }>(null);

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const start = { x: event.nativeEvent.locationX, y: event.nativeEvent.locationY };
      gesture.current = { grip: gripOf(event), total: AT_REST, start };
      // On Android, true keeps a scrolling parent from taking the gesture.
      return true;
    },
    onResponderMove(event) {
      if (!gesture.current) return;
      const { grip: before, total } = gesture.current;
      const grip = gripOf(event);
      gesture.current.grip = grip;
      if (grip.fingers !== before.fingers) return;
      gesture.current.total = {
        x: total.x + grip.x - before.x,
        y: total.y + grip.y - before.y,
        scale: before.spread > 0 ? (total.scale * grip.spread) / before.spread : total.scale,
      };
      setDrag(gesture.current.total);
    },
    onResponderRelease() {
      if (!gesture.current) return;
      const { total, start } = gesture.current;
      setDrag(AT_REST);
      if (total.scale === 1 && Math.hypot(total.x, total.y) < TAP_SLOP_PIXELS) onTap?.(start);
      else onDrop(total);
    },
    onResponderTerminate: () => setDrag(AT_REST),
  };

  return { drag, handlers };
}
