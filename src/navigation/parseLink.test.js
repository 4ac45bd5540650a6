import { parseLink } from './parseLink';

const EXAMPLE_ROUTES = [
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
  expect(parseLink(url, EXAMPLE_ROUTES)).toEqual(expected);
});

it.each([
  'https://hr.example/',
  'https://hr.example/open/',
  'https://hr.example/open/Unlinked',
  'https://hr.example/open/holidays/%E0%A4%A',
  'https://hr.example/link/sign-in',
  'https://hr.example/link/unknown#AB',
])('ignores %s', url => {
  expect(parseLink(url, EXAMPLE_ROUTES)).toBeNull();
});

it('matches the wildcard route only when no other path does', () => {
  const routes = [{ name: 'NotFound', path: '*' }, ...EXAMPLE_ROUTES];

  expect(parseLink('staffnook://open/holidays/42', routes).name).toBe('Detail');
  expect(parseLink('staffnook://open/unknown', routes).name).toBe('NotFound');
});
