import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '@/contexts/palette';
import type { ColorToken } from '@/theme/palette';
import { typography, type TextVariant } from '@/theme/typography';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
  /** Uses tabular figures, so that a changing count keeps its width. */
  isNumeric?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'text',
  isCentered,
  isNumeric,
  style,
  ...props
}: TypographyProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        { color: palette[color] },
        styles.text,
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Without an explicit alignment, a right-to-left name moves to the far edge of its row.
  text: { textAlign: 'left' },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
