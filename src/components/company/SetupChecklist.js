// The first steps of a new company, on its HR admins' Home until they are done or hidden.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHideSetupChecklist } from '../../hooks/useCompany';
import { spacing } from '../../theme';
import { displayErrorToast } from '../common';
import { AppIcon, AppText, ListItem, ListSection, ProgressTrack, TextLink } from '../ui';

export const SetupChecklist = ({ progress, employee }) => {
  const { t } = useTranslation('setup', { keyPrefix: 'checklist' });
  const navigation = useNavigation();
  const { mutate: hideChecklist } = useHideSetupChecklist();
  const steps = [
    { key: 'branding', isDone: progress.hasBranding, route: ['Admin', { tab: 'branding' }] },
    { key: 'people', isDone: progress.hasPeople, route: ['Admin', { tab: 'people' }] },
    { key: 'invites', isDone: progress.hasInvites, route: ['StaffImport'] },
    { key: 'approver', isDone: employee.hasApprover, route: ['EditEmployee', { id: employee.id }] },
  ];
  const doneCount = steps.filter(step => step.isDone).length;
  const isComplete = doneCount === steps.length;
  const summary = t('progress', { doneCount, stepCount: steps.length });

  // Without this, a step that is undone months later would bring the checklist back.
  useEffect(() => {
    if (isComplete) {
      hideChecklist();
    }
  }, [isComplete, hideChecklist]);

  if (isComplete) {
    return null;
  }

  return (
    <ListSection
      title={t('title')}
      trailing={
        <TextLink
          label={t('hide')}
          onPress={() => hideChecklist(undefined, { onError: displayErrorToast })}
        />
      }
      dividerInset="icon"
    >
      <View style={styles.progress}>
        <AppText variant="bodyStrong">{summary}</AppText>
        <ProgressTrack progress={doneCount / steps.length} label={summary} height={6} />
      </View>
      {steps.map(({ key, isDone, route }) => (
        <ListItem
          key={key}
          title={t(`${key}.title`)}
          titleColor={isDone ? 'textSecondary' : 'text'}
          subtitle={isDone ? undefined : t(`${key}.hint`)}
          trailing={isDone && t('done')}
          leading={
            <AppIcon
              name={isDone ? 'check-circle' : 'circle-outline'}
              color={isDone ? 'bar' : 'caption'}
            />
          }
          onPress={isDone ? undefined : () => navigation.navigate(...route)}
        />
      ))}
    </ListSection>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, padding: spacing.lg },
});
