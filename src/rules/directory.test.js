import { buildCallUrl, buildMailUrl, filterColleagues, phoneSchema } from './directory';

it.each([
  ['+44 (0)20 7946-0123', 'tel:+442079460123'],
  ['(030) 123/456', 'tel:030123456'],
  ['(0)30 123', 'tel:030123'],
])('dials %s as %s', (phone, expected) => {
  expect(buildCallUrl(phone)).toBe(expected);
});

it('escapes URL syntax in a mail address', () => {
  expect(buildMailUrl('a?cc=b@acme.example')).toBe('mailto:a%3Fcc%3Db@acme.example');
});

it('normalises a number pasted from Contacts', () => {
  const phone = '\u202A+44\u00A020\u20117946\u202C';

  expect(phoneSchema.parse({ phone })).toEqual({ phone: '+44 20-7946' });
});

it('matches word starts without accents', () => {
  const colleagues = [{ fullName: 'Zoë Müller', jobTitle: 'Baker' }, { fullName: 'Zoe Smith' }];

  expect(filterColleagues(colleagues, 'zoe bak')).toEqual([colleagues[0]]);
});
