// The start of the Whistle-blower module: what it promises, New report and Follow up.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppButton,
  AppText,
  IconTile,
  ListItem,
  ListSection,
  PageLayout,
} from '../../../components/ui';
import { ConfidentialScreen } from '../../../components/whistle/ConfidentialScreen';
import { useIsOnline } from '../../../context/deviceState';
import { spacing } from '../../../theme';

const PROMISE_ICONS = {
  anonymous: 'incognito',
  readers: 'account-eye-outline',
  deadlines: 'calendar-clock-outline',
};

export const WhistleScreen = ({ navigation }) => {
  const { t } = useTranslation('whistle');
  const isOnline = useIsOnline();

  return (
    <ConfidentialScreen isReporter>
      <PageLayout
        title={t('common:modules.whistle')}
        footerHint={!isOnline && t('needsConnection')}
        footer={
          <AppButton
            icon="plus"
            label={t('report.title')}
            onPress={() => navigation.navigate('NewReport')}
          />
        }
      >
        <View style={styles.heading}>
          <IconTile isRound icon="shield-lock-outline" tone="solid" size={64} />
          <AppText role="heading" variant="display" align="center" style={styles.title}>
            {t('start.title')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('start.message')}
          </AppText>
        </View>
        <ListSection>
          <ListItem
            leading={<IconTile icon="message-text-outline" />}
            title={t('followUp.title')}
            subtitle={t('start.followUp')}
            onPress={() => navigation.navigate('FollowUp')}
          />
        </ListSection>
        <ListSection title={t('start.promises')} footnote={t('start.caveat')} dividerInset="icon">
          {Object.entries(PROMISE_ICONS).map(([key, icon]) => (
            <ListItem
              key={key}
              icon={icon}
              title={t(`start.${key}`)}
              subtitle={t(`start.${key}Hint`)}
            />
          ))}
        </ListSection>
      </PageLayout>
    </ConfidentialScreen>
  );
};

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
});
