import { removeUnstorableCharacters } from '../text';

test('removes NUL and lone surrogates, and keeps emoji', () => {
  expect(removeUnstorableCharacters('a\0b 🦊 拼豆\ud83e')).toBe('ab 🦊 拼豆');
});
