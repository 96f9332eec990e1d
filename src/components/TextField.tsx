import { cn } from 'heroui-native/utils';
import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  'aria-label': string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ isInvalid, className, ...props }: InputProps): ReactNode {
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColorClassName="accent-muted"
      selectionColorClassName="accent-accent"
      className={cn(
        'min-h-12 min-w-0 rounded-2xl border bg-surface px-3.5 py-3 font-normal text-[16px] text-foreground',
        isInvalid ? 'border-danger' : 'border-control-border focus:border-accent',
        className,
      )}
      {...props}
    />
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  error: string | null;
}

/** An input with its label above and its error below. */
export function TextField({ label, error, ...props }: TextFieldProps): ReactNode {
  return (
    <View className="gap-1.5">
      <FieldLabel>{label}</FieldLabel>
      <Input aria-label={label} isInvalid={error !== null} {...props} />
      <FieldError message={error} />
    </View>
  );
}

export function FieldLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" className="px-1 font-medium">
      {children}
    </Text>
  );
}
