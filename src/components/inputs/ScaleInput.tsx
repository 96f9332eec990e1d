import type { ComponentType, ReactNode } from 'react';
import { BloodPressureInput } from './BloodPressureInput';
import { BristolInput } from './BristolInput';
import { Pain4Input } from './Pain4Input';
import { QuestionnaireInput } from './QuestionnaireInput';
import { SleepInput } from './SleepInput';
import { UnitsInput } from './UnitsInput';
import { ZeroToTenInput } from './ZeroToTenInput';
import type { InputProps } from './inputProps';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import type { ScaleType } from '@/domain/scales/scaleType';

const INPUTS: { [T in ScaleType]: ComponentType<InputProps<T>> } = {
  pain4: Pain4Input,
  nrs11: ZeroToTenInput,
  energy: ZeroToTenInput,
  swl: QuestionnaireInput,
  bristol: BristolInput,
  zungDep: QuestionnaireInput,
  zungAnx: QuestionnaireInput,
  sleep: SleepInput,
  bp: BloodPressureInput,
  units: UnitsInput,
};

/** The input of the draft's scale, shared by the session and Entry detail. */
export function ScaleInput<T extends ScaleType>(props: Omit<InputProps<T>, 'hue'>): ReactNode {
  const { scaleType } = props.draft;
  const Input: ComponentType<InputProps<T>> = INPUTS[scaleType];
  return <Input {...props} hue={SCALE_APPEARANCE[scaleType].hue} />;
}
