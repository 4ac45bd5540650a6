// Delivers queued survey answers. The clientId stays on the phone, since it would link an anonymous
// response to its sender; the server recognises a replay by the employee's completion instead.
import { toAnswerList } from '../../rules/surveys';
import { submitSurveyResponse } from '../../services/survey.service';

export const surveyKind = {
  module: 'surveys',
  topics: ['surveys'],
  editRoute: 'Survey',

  send: async (api, { payload: { surveyId, answers } }) => {
    try {
      await submitSurveyResponse(api, surveyId, toAnswerList(answers));
      return { isReplay: false };
    } catch (error) {
      if (error.code === 'already_submitted') {
        return { isReplay: true };
      }
      throw error;
    }
  },
};
