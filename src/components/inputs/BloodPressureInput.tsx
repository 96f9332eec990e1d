import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { SafetyNotice } from './SafetyNotice';
import type { InputProps } from './inputProps';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { Input } from '@/components/TextField';
import {
  findPressureFieldError,
  isPressureFieldComplete,
  isVeryHighPressure,
  parseReading,
  PRESSURE_FIELDS,
  type PressureField,
} from '@/domain/scales/bloodPressure';
import { parseDraft } from '@/domain/scales/scales';

const CAPTIONS: Record<PressureField, string> = {
  systolic: 'Top number, mmHg',
  diastolic: 'Bottom number, mmHg',
  pulse: 'Per minute, optional',
};

interface PressureRowProps extends Pick<InputProps<'bp'>, 'draft' | 'onChange'> {
  field: PressureField;
  inputRef?: Ref<TextInput>;
  /** Called when typing has made the field complete and valid. */
  onComplete?: () => void;
}

function PressureRow({
  field,
  draft,
  onChange,
  inputRef,
  onComplete,
}: PressureRowProps): ReactNode {
  const [isTyping, setIsTyping] = useState(false);
  const { label } = PRESSURE_FIELDS[field];
  const isUnfinished = isTyping && !isPressureFieldComplete(field, draft[field]);
  const error = isUnfinished ? null : findPressureFieldError(field, parseReading(draft));

  function changeText(text: string): void {
    const nextDraft = { ...draft, [field]: text };
    setIsTyping(true);
    onChange(nextDraft);
    const isValid = findPressureFieldError(field, parseReading(nextDraft)) === null;
    if (isValid && isPressureFieldComplete(field, text)) onComplete?.();
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label">{label}</Text>
          <Text variant="caption">{CAPTIONS[field]}</Text>
        </View>
        <Input
          ref={inputRef}
          aria-label={label}
          keyboardType="number-pad"
          maxFontSizeMultiplier={1.3}
          value={draft[field]}
          isInvalid={error !== null}
          onChangeText={changeText}
          onBlur={() => setIsTyping(false)}
          className="w-24 px-1 text-center font-bold text-[26px] tabular-nums xs:w-28"
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

/** Correcting one number must not move the cursor into another that is already filled in. */
function focusIfEmpty(input: TextInput | null, text: string): void {
  if (text === '') input?.focus();
}

export function BloodPressureInput({ draft, onChange }: InputProps<'bp'>): ReactNode {
  const diastolicRef = useRef<TextInput>(null);
  const pulseRef = useRef<TextInput>(null);
  // The advice must not disappear while the pulse is half typed.
  const value = parseDraft<'bp'>({ ...draft, pulse: '' });
  const rowProps = { draft, onChange };
  return (
    <View className="gap-3">
      {value !== null && isVeryHighPressure(value) && (
        <SafetyNotice
          icon={Stethoscope}
          hue="warning"
          title="This reading is very high"
          message="Rest for a minute or two and measure again. If it is still this high, contact a clinician promptly. If you also have chest pain, breathlessness, back pain, numbness, weakness, or trouble seeing or speaking, call emergency services at once."
        />
      )}
      <Text className="px-1 text-muted">Use your blood pressure monitor</Text>
      <Card>
        <PressureRow
          {...rowProps}
          field="systolic"
          onComplete={() => focusIfEmpty(diastolicRef.current, draft.diastolic)}
        />
        <PressureRow
          {...rowProps}
          field="diastolic"
          inputRef={diastolicRef}
          onComplete={() => focusIfEmpty(pulseRef.current, draft.pulse)}
        />
        <PressureRow {...rowProps} field="pulse" inputRef={pulseRef} />
      </Card>
    </View>
  );
}
