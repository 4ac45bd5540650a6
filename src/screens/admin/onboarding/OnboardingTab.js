// The console's onboarding templates, and the progress of the people who were given one.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JoinerList } from '../../../components/onboarding/JoinerList';
import { TemplateList } from '../../../components/onboarding/TemplateList';
import { SegmentedControl } from '../../../components/ui';
import { spacing } from '../../../theme';

const VIEWS = ['templates', 'open', 'finished'];

export const OnboardingTab = () => {
  const { t } = useTranslation('onboarding');
  const [view, setView] = useState('templates');
  return (
    <>
      <View style={styles.control}>
        <SegmentedControl
          label={t('title')}
          options={VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'templates' ? <TemplateList /> : <JoinerList state={view} />}
    </>
  );
};

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
