import { shiftPoint } from './projection';
import type { CanvasPin, Pixel } from './types';

const STEP_PIXELS = 12;
const STEPS_WITH_SHIFT = 5;

export const ARROW_DIRECTIONS: Record<string, Pixel | undefined> = {
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
};

export interface KeyPress {
  key: string;
  shiftKey: boolean;
  preventDefault: () => void;
  stopPropagation: () => void;
}

/** Moves the pin one step if the key is an arrow, and keeps the map from panning as well. */
export function stepPin(pin: CanvasPin, zoom: number, press: KeyPress): void {
  const direction = ARROW_DIRECTIONS[press.key];
  if (!direction) return;
  press.preventDefault();
  press.stopPropagation();
  const pixels = STEP_PIXELS * (press.shiftKey ? STEPS_WITH_SHIFT : 1);
  pin.onMove(shiftPoint(pin, { x: direction.x * pixels, y: direction.y * pixels }, zoom));
}
