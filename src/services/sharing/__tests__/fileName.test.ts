import { createFileName } from '../fileName';

test.each([
  ['Autumn fox', 'Autumn fox.pdf'],
  ['小狐狸 🦊', '小狐狸 🦊.pdf'],
  ['../../a\\b: "c"?', 'a b c.pdf'],
  ['100% #1\n', '100 1.pdf'],
  ['...', 'Pegwise.pdf'],
  ['con', 'con_.pdf'],
])('names the file of %j %j', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});

test('keeps the longest title within 255 bytes without splitting a character', () => {
  const fileName = createFileName(`a${'🦊'.repeat(99)}`, 'pegwise.zip');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/🦊\.pegwise\.zip$/);
});
