import { useRef, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { useBackAction } from '../platform/backAction';
import { Pane, type PaneProps } from './Pane';
import { useIsWide } from './useIsWide';

type ScreenProps = Omit<PaneProps, 'onClose' | 'level'>;

/**
 * A `Pane` that fills the window and stays above the keyboard. The navigator around it keeps clear
 * of the system's bars, and says where Back leads.
 */
export function Screen({ onBack, ...pane }: ScreenProps) {
  const back = useBackAction();
  const isWide = useIsWide();
  const frame = useRef<View>(null);
  // The keyboard's place is given in window coordinates, and banners push the screen down.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={{ flex: 1 }}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        <Pane footerFollows={isWide} {...pane} level={1} onBack={onBack ?? back} />
      </KeyboardAvoidingView>
    </View>
  );
}
