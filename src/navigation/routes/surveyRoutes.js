// The routes of the surveys module.
import { SurveyEditorScreen } from '../../screens/admin/surveys/SurveyEditorScreen';
import { SurveyPreviewScreen } from '../../screens/admin/surveys/SurveyPreviewScreen';
import { SurveyResultsScreen } from '../../screens/admin/surveys/SurveyResultsScreen';
import { SurveyTextsScreen } from '../../screens/admin/surveys/SurveyTextsScreen';
import { SurveyScreen } from '../../screens/employee/surveys/SurveyScreen';
import { SurveysScreen } from '../../screens/employee/surveys/SurveysScreen';

const roles = ['hr_admin'];

export const surveyRoutes = [
  { name: 'Surveys', getComponent: () => SurveysScreen, path: 'surveys' },
  { name: 'Survey', getComponent: () => SurveyScreen, path: 'surveys/:id', isForm: true },
  { name: 'SurveyEditor', getComponent: () => SurveyEditorScreen, roles, isForm: true },
  { name: 'SurveyPreview', getComponent: () => SurveyPreviewScreen, roles, isForm: true },
  {
    name: 'SurveyResults',
    getComponent: () => SurveyResultsScreen,
    path: 'surveys/:id/results',
    roles,
  },
  { name: 'SurveyTexts', getComponent: () => SurveyTextsScreen, roles },
].map(route => ({ ...route, module: 'surveys' }));
