import { deriveFileTitle } from '../fileTitle';

test.each([
  ['Autumn_fox.png', 'Autumn fox'],
  ['toadstool-29x29.jpeg', 'toadstool 29x29'],
  ['小狐狸.webp', '小狐狸'],
])('derives a title from %s', (fileName, expectedTitle) => {
  expect(deriveFileTitle(fileName)).toBe(expectedTitle);
});

test.each([
  'IMG_0042.HEIC',
  'Screenshot 2026-03-01 at 10.15.png',
  'image (2).png',
  '33.jpg',
  'a3f9c1e7b2d4a6f8c0e1b3d5.jpg',
  '',
])('derives no title from the generated name "%s"', (fileName) => {
  expect(deriveFileTitle(fileName)).toBeNull();
});
