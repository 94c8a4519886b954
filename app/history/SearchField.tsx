import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { useFieldStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/contexts/palette';
import { MAX_SEARCH_LENGTH } from '@/domain/search';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';

const LABEL = 'Search names and notes';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.control, styles.field, isFocused && fieldStyles.focused]}>
      <Icon name="search" color="textSecondary" size={20} />
      <TextInput
        aria-label={LABEL}
        placeholder={LABEL}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.primary}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable label="Clear search" onPress={() => onChangeText('')} style={styles.clear}>
          <Icon name="close-circle" color="textSecondary" size={20} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 0,
    paddingLeft: spacing.md,
    paddingRight: 0,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
}));
