// The start of the Whistle-blower module: what it promises, New report and Follow up.
import { useTranslation } from 'react-i18next';

import { AppButton, IconTile, ListItem, ListSection, PageLayout } from '../../../components/ui';
import { ConfidentialScreen } from '../../../components/whistle/ConfidentialScreen';
import { ShieldHeading } from '../../../components/whistle/ShieldHeading';
import { useIsOnline } from '../../../context/deviceState';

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
        <ShieldHeading
          icon="shield-lock-outline"
          title={t('start.title')}
          message={t('start.message')}
        />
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
