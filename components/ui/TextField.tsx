import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/contexts/palette';
import { typography } from '@/theme/typography';

import { createStyles } from './createStyles';
import { Field, useFieldStyles, type FieldText } from './Field';

interface TextFieldProps extends FieldText, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactNode {
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        autoComplete="off"
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.primary}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          fieldStyles.control,
          styles.input,
          props.multiline && styles.multiline,
          isFocused && fieldStyles.focused,
          !!error && fieldStyles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const useStyles = createStyles((palette) => ({
  input: {
    // No `lineHeight`: on iOS it shifts the text of a single-line input off centre.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 240, textAlignVertical: 'top' },
}));
