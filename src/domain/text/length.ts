import { countGraphemes } from 'unicode-segmenter/grapheme';
import { formatCount } from './count';

/**
 * Returns a message if `text` exceeds `maxLength` graphemes. Text is refused and never truncated,
 * so no input is lost and no emoji is split.
 */
export function findLengthError(label: string, text: string, maxLength: number): string | null {
  if (text.length <= maxLength) return null;
  const excessCount = countGraphemes(text) - maxLength;
  return excessCount > 0
    ? `${label} is ${formatCount(excessCount, 'character')} over the limit of ${maxLength}`
    : null;
}
