import { parseLink } from './parseLink';

const ROUTES = [
  { name: 'List', path: 'holidays' },
  { name: 'Detail', path: 'holidays/:id' },
  { name: 'Form', path: 'holidays/new' },
  { name: 'Unlinked' },
  { name: 'MagicLink', mailLink: 'sign-in' },
];

it.each([
  ['https://hr.example/open/holidays', { name: 'List' }],
  ['staffnook://open/holidays/42', { name: 'Detail', params: { id: '42' } }],
  ['staffnook://open/holidays/new', { name: 'Form' }],
  ['https://hr.example/link/sign-in#AB-12', { name: 'MagicLink', params: { code: 'AB-12' } }],
  ['staffnook://link/sign-in?utm_source=mail#AB', { name: 'MagicLink', params: { code: 'AB' } }],
])('maps %s to its route', (url, expected) => {
  expect(parseLink(url, ROUTES)).toEqual(expected);
});

it.each([
  'https://hr.example/',
  'https://hr.example/open/',
  'https://hr.example/open/Unlinked',
  'https://hr.example/open/holidays/%E0%A4%A',
  'https://hr.example/link/sign-in',
  'https://hr.example/link/unknown#AB',
])('ignores %s', url => {
  expect(parseLink(url, ROUTES)).toBeNull();
});
