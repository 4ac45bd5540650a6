// Builders for survey tests.
import { buildHome } from './builders';

const QUESTIONS = [
  { id: 'mood', kind: 'scale', text: 'I like it here.' },
  { id: 'perks', kind: 'multiple', text: 'What do you use?', options: ['Gym', 'Bus', 'Canteen'] },
  { id: 'idea', kind: 'text', text: 'Anything else?', isOptional: true },
];

export const buildSurvey = overrides => ({
  id: 's1',
  title: 'Winter wellbeing',
  anonymous: true,
  status: 'open',
  opensOn: '2027-01-08',
  closesOn: '2027-01-22',
  questionCount: QUESTIONS.length,
  questions: QUESTIONS,
  ...overrides,
});

export const buildSurveysHome = (role = 'employee', overrides = {}) =>
  buildHome({ employee: { role }, modules: ['surveys'], ...overrides });
