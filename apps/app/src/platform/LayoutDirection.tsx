import type { Direction } from '@relief/domain/messages/direction';
import { useEffect, type ReactNode } from 'react';
import { I18nManager, type TextStyle } from 'react-native';

export interface LayoutDirectionProps {
  code: string;
  direction: Direction;
  children: ReactNode;
}

/** A phone keeps this setting, and lays the app out by it from the next start. */
export function LayoutDirection({ direction, children }: LayoutDirectionProps): ReactNode {
  useEffect(() => {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  }, [direction]);
  return children;
}

/** How the screen is laid out now, which on a phone can lag behind the language. */
export function useLayoutDirection(): Direction {
  return I18nManager.isRTL ? 'rtl' : 'ltr';
}

/** The edge where rows begin. Phones swap left and right in a right-to-left layout. */
export const ALIGN_START: TextStyle = { textAlign: 'left' };
