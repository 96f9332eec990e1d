import type { ReactNode } from 'react';

export interface AnswerOption {
  value: number;
  label: string;
  /** Shown in lists only. */
  description?: string;
  /** Shown in lists only. */
  picture?: ReactNode;
}

/** Numbers `labels` in order, starting at `firstValue`. */
export function toAnswerOptions(labels: string[], firstValue: number): AnswerOption[] {
  return labels.map((label, index) => ({ value: firstValue + index, label }));
}
