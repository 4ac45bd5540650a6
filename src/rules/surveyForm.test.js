import { getSchemaErrors } from './formErrors';
import { buildSurveyValues, surveySchema } from './surveyForm';

const buildValues = question =>
  buildSurveyValues(
    { title: 'Lunch', questions: [{ id: 'a', kind: 'single', text: 'Which?', ...question }] },
    '2027-01-11',
  );

it('omits blank options', () => {
  const { questions } = surveySchema.parse(buildValues({ options: [' Soup ', '', 'Salad'] }));

  expect(questions[0].options).toEqual(['Soup', 'Salad']);
});

it('omits the options of a kind that has none', () => {
  const { questions } = surveySchema.parse(buildValues({ kind: 'text', options: ['Soup'] }));

  expect(questions[0].options).toEqual([]);
});

it.each([
  [['Soup', ' '], 'options_required'],
  [['Soup', 'Soup '], 'duplicate_option'],
])('refuses the options %j with %s', (options, expectedCode) => {
  const errors = getSchemaErrors(surveySchema, buildValues({ options }));

  expect(errors['questions.0.options'].code).toBe(expectedCode);
});

it('refuses a last day before the first', () => {
  const values = { ...buildValues({ kind: 'scale' }), closesOn: '2027-01-10' };

  expect(getSchemaErrors(surveySchema, values).closesOn.code).toBe('closes_before_opening');
});
