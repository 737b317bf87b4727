import { type ReactNode, type RefObject, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Header, type HeaderProps } from './Header';
import { ScrollUpContext } from './scrollUp';
import { contentWidth, space, themedStyles } from './theme';
import { useIsCramped } from './useTextScale';

export interface PaneProps extends HeaderProps {
  /** Between the header and the body, from edge to edge. It does not scroll. */
  banner?: ReactNode;
  /** The main action, pinned within reach of a thumb. */
  footer?: ReactNode;
  /** The footer comes straight after a short body, and is pinned only under a long one. */
  footerFollows?: boolean;
  /** Off for a body that is a map or scrolls by itself. */
  scroll?: boolean;
  /** Off for rows that run from edge to edge. */
  padded?: boolean;
  width?: keyof typeof contentWidth;
  scrollRef?: RefObject<ScrollView | null>;
  children?: ReactNode;
}

/** A header, a scrolling body and a pinned footer: a whole `Screen`, or one part of a `SplitView`. */
export function Pane(props: PaneProps) {
  const {
    banner,
    footer,
    footerFollows,
    scroll = true,
    padded = scroll,
    width = 'form',
    scrollRef,
    children,
    ...header
  } = props;
  const styles = useStyles();
  const ownScroller = useRef<ScrollView>(null);
  const scroller = scrollRef ?? ownScroller;
  const body = useRef<View>(null);
  const scrollUp = useCallback(
    (part: View) => {
      if (!body.current) return;
      part.measureLayout(body.current, (_x, y) =>
        scroller.current?.scrollTo({ y: y - space.sm, animated: false }),
      );
    },
    [scroller],
  );
  const column = [styles.column, { maxWidth: contentWidth[width] }];
  // Pinned, the header and footer would leave no room for the body, so they scroll with it.
  const isPinned = !(useIsCramped() && scroll);
  const follows = Boolean(footer && footerFollows) && scroll && isPinned;
  const top = (
    <>
      <Header level={2} {...header} maxWidth={contentWidth[width]} />
      {banner}
    </>
  );
  const bottom = footer ? (
    <View style={[styles.footer, follows && column]}>
      <View style={[column, styles.buttons]}>{footer}</View>
    </View>
  ) : null;
  return (
    <View style={styles.pane}>
      {isPinned && top}
      {scroll ? (
        <ScrollView
          ref={scroller}
          // Lets a keyboard scroll a body that holds no controls.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={[styles.scroll, follows && styles.fitting]}
          contentContainerStyle={styles.scrolling}
        >
          {!isPinned && top}
          <View ref={body} style={[column, styles.scrolling, padded && styles.padded]}>
            <ScrollUpContext value={scrollUp}>{children}</ScrollUpContext>
          </View>
          {!isPinned && bottom}
        </ScrollView>
      ) : (
        <View style={[column, styles.fixed, padded && styles.padded]}>{children}</View>
      )}
      {isPinned && bottom}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pane: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  scroll: { outlineOffset: -2 },
  fitting: { flexGrow: 0 },
  scrolling: { flexGrow: 1 },
  fixed: { flex: 1 },
  padded: { padding: space.lg, gap: space.lg },
  footer: { borderTopWidth: 1, borderColor: colors.divider },
  buttons: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
