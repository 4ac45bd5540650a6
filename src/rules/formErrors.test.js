import { z } from 'zod/v3';

import { getSchemaErrors, getServerErrors } from './formErrors';

it('uses the first message of a field as its code', () => {
  const schema = z.object({ name: z.string().min(1, 'name_required').min(5, 'name_too_short') });

  expect(getSchemaErrors(schema, { name: '' })).toEqual({ name: { code: 'name_required' } });
});

it('replaces a default zod message with a general code', () => {
  const schema = z.object({ tasks: z.array(z.object({ title: z.string().max(1) })) });

  expect(getSchemaErrors(schema, { tasks: [{ title: 'ab' }] })).toEqual({
    'tasks.0.title': { code: 'too_long' },
  });
});

it('maps the fields of a 422', () => {
  expect(getServerErrors({ code: 'validation_failed', fields: { note: 'too_long' } })).toEqual({
    note: { code: 'too_long' },
  });
});

it('assigns an error code to the field that fieldsByCode names', () => {
  expect(getServerErrors({ code: 'wrong_password' }, { wrong_password: 'password' })).toEqual({
    password: { code: 'wrong_password' },
  });
});
