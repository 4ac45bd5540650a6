// A row that calls `phone` or, without one, writes to `email`.
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { buildCallUrl, buildMailUrl } from '../../rules/directory';
import { ListItem, IconTile, displayToast } from '../ui';

export const ContactLinkRow = ({ phone, email, title }) => {
  const { t } = useTranslation('directory');
  const action = phone ? 'call' : 'mail';

  const openLink = () =>
    Linking.openURL(phone ? buildCallUrl(phone) : buildMailUrl(email)).catch(() =>
      displayToast(t(`${action}Unavailable`), { tone: 'danger' }),
    );

  return (
    <ListItem
      leading={<IconTile icon={phone ? 'phone-outline' : 'email-outline'} />}
      title={title ?? t(action)}
      subtitle={phone ?? email}
      hasChevron={false}
      onPress={openLink}
    />
  );
};
