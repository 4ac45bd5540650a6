import { codeEntrySchema, emailSchema, newPasswordSchema } from './authForms';

it('trims an email address', () => {
  expect(emailSchema.parse(' maya@fernhill.example ')).toBe('maya@fernhill.example');
});

it.each([
  ['9 characters', 'a'.repeat(9), 'password_too_short'],
  ['10 characters', 'a'.repeat(10), undefined],
  ['5 emoji', '🙂'.repeat(5), 'password_too_short'],
  ['72 bytes', 'ä'.repeat(36), undefined],
  ['73 bytes', `${'ä'.repeat(36)}%`, 'password_too_long'],
])('checks a new password of %s', (_, password, expected) => {
  expect(newPasswordSchema.safeParse(password).error?.issues[0].message).toBe(expected);
});

it.each([' ABCD EFGH\n', 'https://hr.example/link/sign-in#ABCDEFGH'])(
  'reads the code in %j',
  code => {
    expect(codeEntrySchema.parse({ code })).toEqual({ code: 'ABCDEFGH' });
  },
);
