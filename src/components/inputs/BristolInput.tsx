import type { ReactNode } from 'react';
import { AnswerList } from './AnswerGroup';
import { BristolPicture } from './BristolPicture';
import type { InputProps } from './inputProps';
import { BRISTOL_DESCRIPTIONS } from '@/domain/scales/ratings';

const OPTIONS = BRISTOL_DESCRIPTIONS.map((description, index) => ({
  value: index + 1,
  label: `Type ${index + 1}`,
  description,
  picture: <BristolPicture type={index + 1} />,
}));

export function BristolInput({ draft, onChange, hue }: InputProps<'bristol'>): ReactNode {
  return (
    <AnswerList
      label="Stool type"
      hue={hue}
      options={OPTIONS}
      value={draft.value}
      onChange={(value) => onChange({ ...draft, value })}
    />
  );
}
