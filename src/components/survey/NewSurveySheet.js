// Starts a survey from a template or from nothing.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet, IconTile, ListItem, ListSection } from '../ui';
import { buildFromTemplate, SURVEY_TEMPLATES } from './surveyTemplates';

export const NewSurveySheet = ({ visible, onDismiss }) => {
  const { t } = useTranslation('surveys');
  const navigation = useNavigation();

  const openEditor = source => {
    onDismiss();
    navigation.navigate('SurveyEditor', { source });
  };

  return (
    <BottomSheet visible={visible} title={t('manage.new')} onDismiss={onDismiss}>
      <ListSection dividerInset="tile">
        {SURVEY_TEMPLATES.map(template => (
          <ListItem
            key={template.key}
            title={t(`templates.${template.key}.title`)}
            subtitle={t(`templates.${template.key}.hint`)}
            leading={<IconTile icon={template.icon} />}
            onPress={() => openEditor(buildFromTemplate(template, t))}
          />
        ))}
        <ListItem
          title={t('manage.blank')}
          subtitle={t('manage.blankHint')}
          leading={<IconTile icon="plus" tone="neutral" />}
          onPress={() => openEditor({})}
        />
      </ListSection>
    </BottomSheet>
  );
};
