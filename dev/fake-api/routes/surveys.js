// Surveys: both lists, creating, answering, closing and results. Only totals are kept.
import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { listValues, MIN_ANONYMOUS_RESPONSES } from '../../../src/rules/surveys';
import { resolveDate } from '../../demo/dates';
import { ApiError, requireFound } from '../ApiError';
import { requireHrAdmin } from '../employees';

const PREVIEW_TEXT_COUNT = 3;

const buildSurvey = ({ questions, respondents = [], ...fields }) => ({
  id: randomUUID(),
  ...fields,
  respondents: [...respondents],
  questions: questions.map(({ counts, texts = [], ...question }, index) => ({
    definition: { id: String(index + 1), ...question },
    counts: counts ? [...counts] : listValues(question).map(() => 0),
    texts: [...texts],
  })),
});

export const seedSurveys = ({ today }, entries = []) =>
  entries.map(entry =>
    buildSurvey({
      ...entry,
      opensOn: resolveDate(entry.opensOn, today),
      closesOn: resolveDate(entry.closesOn, today),
    }),
  );

const toResponse = ({ respondents, questions, ...survey }, employee) => ({
  ...survey,
  opensAt: `${survey.opensOn}T00:00:00Z`,
  closesAt: `${survey.closesOn}T23:59:59Z`,
  questionCount: questions.length,
  questions: questions.map(({ definition }) => definition),
  isCompleted: respondents.includes(employee.key),
  ...(employee.role === 'hr_admin' && { responseCount: respondents.length }),
});

const listOwnSurveys = (state, employee) =>
  state.surveys
    .map(survey => toResponse(survey, employee))
    .filter(({ status, isCompleted }) => status === 'open' || isCompleted);

export const summarizeSurveys = (state, employee) => {
  const dates = listOwnSurveys(state, employee)
    .filter(({ isCompleted }) => !isCompleted)
    .map(({ closesOn }) => closesOn);
  return { openCount: dates.length, nextClosesOn: dates.sort()[0] };
};

const findHiddenReason = ({ anonymous, status, respondents }) => {
  if (anonymous && status !== 'closed') {
    return 'not_closed';
  }
  return anonymous && respondents.length < MIN_ANONYMOUS_RESPONSES
    ? 'too_few_responses'
    : undefined;
};

const listTexts = question => [...question.texts].sort().map(text => ({ text }));

const toTotals = (question, responseCount) => {
  const { definition, counts, texts } = question;
  const total = counts.reduce((sum, count) => sum + count, texts.length);
  const ratingSum = counts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return {
    answerCount: definition.kind === 'multiple' ? responseCount : total,
    counts,
    average: definition.kind === 'scale' && total > 0 ? ratingSum / total : undefined,
    texts: listTexts(question).slice(0, PREVIEW_TEXT_COUNT),
  };
};

const addAnswer = (question, { values = [], text }) => {
  for (const value of values) {
    question.counts[listValues(question.definition).indexOf(value)] += 1;
  }
  if (text) {
    question.texts.push(text);
  }
};

export const createSurveyRouter = state => {
  const findSurvey = id => requireFound(state.surveys.find(candidate => candidate.id === id));
  const findQuestion = (survey, id) => survey.questions.find(item => item.definition.id === id);

  return Router()
    .get('/surveys', ({ employee }, response) =>
      response.json({ items: listOwnSurveys(state, employee) }),
    )
    .get('/managed-surveys', requireHrAdmin, ({ employee }, response) =>
      response.json({ items: state.surveys.map(survey => toResponse(survey, employee)) }),
    )
    .post('/surveys', requireHrAdmin, ({ employee, body: { isDraft, ...fields } }, response) => {
      const publishedStatus = fields.opensOn > state.today ? 'scheduled' : 'open';
      const survey = buildSurvey({ ...fields, status: isDraft ? 'draft' : publishedStatus });
      state.surveys.unshift(survey);
      response.status(201).json(toResponse(survey, employee));
    })
    .get('/surveys/:id', ({ employee, params }, response) =>
      response.json(toResponse(findSurvey(params.id), employee)),
    )
    .post('/surveys/:id/responses', ({ employee, params, body }, response) => {
      const survey = findSurvey(params.id);
      if (survey.respondents.includes(employee.key)) {
        throw new ApiError(409, 'already_submitted');
      }
      if (survey.status !== 'open') {
        throw new ApiError(409, 'survey_not_open');
      }
      survey.respondents.push(employee.key);
      body.answers.forEach(answer => addAnswer(findQuestion(survey, answer.questionId), answer));
      response.status(204).end();
    })
    .post('/surveys/:id/close', requireHrAdmin, ({ params }, response) => {
      Object.assign(findSurvey(params.id), { status: 'closed', closesOn: state.today });
      response.status(204).end();
    })
    .get('/surveys/:id/results', requireHrAdmin, ({ employee, params }, response) => {
      const survey = findSurvey(params.id);
      const hiddenReason = findHiddenReason(survey);
      response.json({
        survey: toResponse(survey, employee),
        audienceCount: state.employees.filter(({ status }) => status === 'active').length,
        hiddenReason,
        totals: hiddenReason
          ? []
          : survey.questions.map(question => toTotals(question, survey.respondents.length)),
      });
    })
    .get('/surveys/:id/texts', requireHrAdmin, ({ params, query }, response) => {
      const survey = findSurvey(params.id);
      if (findHiddenReason(survey)) {
        throw new ApiError(409, 'results_hidden');
      }
      response.json({ items: listTexts(findQuestion(survey, query.questionId)) });
    });
};
