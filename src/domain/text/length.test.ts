import { findLengthError } from './length';

test.each(['a', '😀', '👨‍👩‍👧', '🇨🇿', 'e\u0301'])('counts %j as one character', (character) => {
  expect(findLengthError('The name', character.repeat(40), 40)).toBeNull();
  expect(findLengthError('The name', character.repeat(41), 40)).toBe(
    'The name is 1 character over the limit of 40',
  );
});
