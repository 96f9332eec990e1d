import type { ReactNode } from 'react';
import { TextField } from '@/components/TextField';
import { findNoteError } from '@/domain/measurements/measurement';

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
}

export function NoteField({ note, onChange }: NoteFieldProps): ReactNode {
  return (
    <TextField
      label="Note"
      placeholder="Anything worth remembering?"
      multiline
      textAlignVertical="top"
      className="max-h-40 min-h-20"
      value={note}
      error={findNoteError(note)}
      onChangeText={onChange}
    />
  );
}
