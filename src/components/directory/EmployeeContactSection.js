// An employee's phone and emergency contact, on HR's page for them. `query` is useEmployeeContact.
import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n';
import { ListItem, ListSection } from '../ui';
import { ContactLinkRow } from './ContactLinkRow';

export const EmployeeContactSection = ({ query: { data, error, refetch } }) => {
  const { t } = useTranslation('directory');
  const { phone, emergencyContact: contact } = data ?? {};

  return (
    <>
      {phone && (
        <ListSection title={t('phone.title')}>
          <ContactLinkRow phone={phone} />
        </ListSection>
      )}
      <ListSection title={t('emergency.title')} footnote={t('emergency.hrFootnote')}>
        {contact && (
          <ContactLinkRow
            phone={contact.phone}
            title={[contact.name, contact.relationship].filter(Boolean).join(' · ')}
          />
        )}
        {!contact && error && (
          <ListItem
            icon="refresh"
            title={t('common:actions.retry')}
            subtitle={translateError(error)}
            onPress={() => refetch()}
          />
        )}
        {!contact && !error && (
          <ListItem titleColor="textSecondary" title={t(data ? 'notAdded' : 'loading')} />
        )}
      </ListSection>
    </>
  );
};
