import type { Direction } from '@relief/domain/messages/direction';
import { createContext, use, useLayoutEffect } from 'react';
import { View, type TextStyle } from 'react-native';

import type { LayoutDirectionProps } from './LayoutDirection';

const DirectionContext = createContext<Direction>('ltr');

/** react-native-web resolves start and end from the nearest `dir` prop, not from the document. */
export function LayoutDirection({ code, direction, children }: LayoutDirectionProps) {
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { lang: code, dir: direction });
  }, [code, direction]);
  return (
    <DirectionContext value={direction}>
      <View {...{ dir: direction }} style={{ flex: 1 }}>
        {children}
      </View>
    </DirectionContext>
  );
}

export function useLayoutDirection(): Direction {
  return use(DirectionContext);
}

/** By the layout and not by the text, so that an English post lines up in an Arabic list. */
export const ALIGN_START = { textAlign: 'start' } as unknown as TextStyle;
