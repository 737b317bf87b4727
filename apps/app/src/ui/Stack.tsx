import type { ReactNode, Ref } from 'react';
import { type FlexAlignType, View, type ViewProps } from 'react-native';

import { Heading } from './Text';
import { space, useTheme } from './theme';

export interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: FlexAlignType;
  /** Takes the room that is left in its parent. */
  grow?: boolean;
  /** The screen's standard margin on every side. */
  padded?: boolean;
  ref?: Ref<View>;
}

export function Stack({ gap = 'md', align, grow, padded, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[
        { gap: gap === 'none' ? undefined : space[gap], alignItems: align },
        grow && { flex: 1 },
        padded && { padding: space.lg },
        style,
      ]}
    />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
}

export function Row({ wrap, spread, style, ...rest }: RowProps) {
  return (
    <Stack
      gap="sm"
      align="center"
      {...rest}
      style={[
        { flexDirection: 'row' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}

interface SectionProps {
  title: string;
  /** Indents the title, for rows that run from edge to edge of an unpadded screen. */
  inset?: boolean;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, inset, action, children }: SectionProps) {
  return (
    <Stack gap={inset ? 'none' : 'sm'}>
      <Row
        spread
        style={
          inset && { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs }
        }
      >
        <Heading variant="label" muted>
          {title}
        </Heading>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}
