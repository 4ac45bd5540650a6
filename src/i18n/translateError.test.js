import { i18n, translateError } from '.';

it('finds a code in a module namespace and formats its date parameter', () => {
  i18n.addResource('en', 'leave', 'errors.example', 'Ends on {{endDate}}.');

  expect(translateError({ code: 'example', params: { endDate: '2027-04-01' } })).toBe(
    'Ends on 1 April 2027.',
  );
});

it('names the time left of a rate limit', () => {
  expect(translateError({ code: 'too_many_attempts', retryAfterSeconds: 900 })).toBe(
    'Too many attempts. Try again in 15 minutes.',
  );
});

it('gives a general message for an error without a known code', () => {
  expect(translateError(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
