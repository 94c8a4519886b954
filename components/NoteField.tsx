import type { ComponentProps, ReactNode } from 'react';

import { countCharacters, formatNumber, MAX_NOTE_LENGTH } from '@/domain/text';

import { TextField } from './ui/TextField';

const COUNTER_THRESHOLD = MAX_NOTE_LENGTH * 0.8;

type NoteFieldProps = Partial<ComponentProps<typeof TextField>> & { value: string };

/** Has no `maxLength`, which would silently cut pasted or dictated text. */
export function NoteField({ label = 'Note', hint, ...props }: NoteFieldProps): ReactNode {
  const characterCount = countCharacters(props.value);
  const counter = `${formatNumber(characterCount)} of ${formatNumber(MAX_NOTE_LENGTH)} characters`;
  return (
    <TextField
      multiline
      placeholder="Type or dictate a note"
      {...props}
      label={label}
      hint={characterCount > COUNTER_THRESHOLD ? counter : hint}
    />
  );
}
