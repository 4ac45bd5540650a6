import { getSchemaErrors } from './formErrors';
import { fieldSchema, taskSchema, toFieldValues, toTaskValues } from './onboardingForms';

const UPLOAD_TASK = { title: 'Upload your passport', type: 'upload', description: '' };

describe('taskSchema', () => {
  it.each([-90, -1, 0, 1, 730])('keeps an offset of %i days through the editor', offsetDays => {
    const task = { ...UPLOAD_TASK, offsetDays };

    expect(taskSchema.parse(toTaskValues(task))).toEqual(task);
  });

  it.each([
    ['before', '91'],
    ['after', '731'],
    ['after', ''],
    ['after', '1.5'],
    ['after', '-2'],
  ])('refuses %s with %j days', (timing, dayCount) => {
    const errors = getSchemaErrors(taskSchema, { ...toTaskValues(UPLOAD_TASK), timing, dayCount });

    expect(errors.dayCount.code).toBe('invalid_offset_days');
  });

  it('needs a text or a PDF to read', () => {
    const errors = getSchemaErrors(taskSchema, toTaskValues({ title: 'Read', type: 'read' }));

    expect(errors.description.code).toBe('task_content_required');
  });

  it('drops the fields of a task that is no longer a form', () => {
    const values = toTaskValues({ ...UPLOAD_TASK, fields: [{ label: 'Name' }] });

    expect(taskSchema.parse(values).fields).toBeUndefined();
  });
});

describe('fieldSchema', () => {
  const buildChoice = options => ({ ...toFieldValues({ label: 'Size', type: 'choice' }), options });

  it('reads one option a line, without blanks and repeats', () => {
    expect(fieldSchema.parse(buildChoice(' S\r\n\nM\nS\n')).options).toEqual(['S', 'M']);
  });

  it('needs two options for a choice', () => {
    expect(getSchemaErrors(fieldSchema, buildChoice('S')).options.code).toBe(
      'two_options_required',
    );
  });
});
