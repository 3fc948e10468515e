import { searchProjects } from '../projectList';

const PROJECTS = [
  { title: 'Coaster', notes: 'Same orange as the fox' },
  { title: 'Autumn fox', notes: '' },
  { title: '小猫钥匙扣', notes: '' },
];

test.each([
  ['puts title matches before matches in the notes', 'FOX', ['Autumn fox', 'Coaster']],
  ['requires every word, in any order', ' fox  aut', ['Autumn fox']],
  ['matches full-width letters', 'ｃｏａ', ['Coaster']],
  ['matches inside text without spaces', '钥匙', ['小猫钥匙扣']],
  ['treats punctuation as text', '.*', []],
])('search %s', (_behaviour, query, expectedTitles) => {
  expect(searchProjects(PROJECTS, query).map(({ title }) => title)).toEqual(expectedTitles);
});
