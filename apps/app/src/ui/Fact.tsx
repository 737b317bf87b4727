import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Glyph, Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface FactProps {
  icon: Glyph;
  /** Says what the text is, where the icon alone would not. */
  label?: string;
  text: string;
  muted?: boolean;
  children?: ReactNode;
}

/** One line of a detail screen: an icon, and text that can be copied. */
export function Fact({ icon, label, text, muted, children }: FactProps) {
  return (
    <Row align="flex-start">
      <View style={{ paddingTop: 2 }}>
        <Icon icon={icon} size={18} color={muted ? 'textMuted' : 'text'} />
      </View>
      <Stack grow gap="none">
        {label ? (
          <Text variant="small" muted>
            {label}
          </Text>
        ) : null}
        <Text selectable variant={muted ? 'small' : 'body'} muted={muted}>
          {text}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}
