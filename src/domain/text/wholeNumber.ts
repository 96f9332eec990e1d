/** The code point of zero in each decimal script that a phone keyboard can type. */
const ZERO_CODE_POINTS = [
  0x30, 0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50,
  0xed0, 0xf20, 0x1040, 0x17e0, 0x1810, 0x1c50, 0xabf0, 0xff10,
];
const WHITESPACE_AND_DIRECTION_MARKS = /[\s\u061c\u200e\u200f]/g;

function parseDigit(character: string): number {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((first) => codePoint >= first && codePoint <= first + 9);
  return zero === undefined ? NaN : codePoint - zero;
}

/** Returns null for blank `text`, and NaN if it holds anything but digits and whitespace. */
export function parseWholeNumber(text: string): number | null {
  const characters = [...text.replace(WHITESPACE_AND_DIRECTION_MARKS, '')];
  if (characters.length === 0) return null;
  return characters.reduce((total, character) => total * 10 + parseDigit(character), 0);
}
