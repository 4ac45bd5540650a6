// Shows the editor's survey as employees will see it. Nothing is stored or sent.
import { useTranslation } from 'react-i18next';

import { SurveyFlow } from '../../../components/survey/SurveyFlow';

export const SurveyPreviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation('surveys', { keyPrefix: 'preview' });
  return (
    <SurveyFlow
      survey={route.params.survey}
      note={t('title')}
      submitLabel={t('finish')}
      onSubmit={() => navigation.goBack()}
    />
  );
};
