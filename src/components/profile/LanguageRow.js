// The profile's language row, and the sheet that saves another language.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateProfile } from '../../hooks/useProfile';
import { LANGUAGES, translateError } from '../../i18n';
import { BottomSheet, ListItem, RadioRows } from '../ui';

export const LanguageRow = ({ locale }) => {
  const { t } = useTranslation('profile');
  const [isOpen, setIsOpen] = useState(false);
  const update = useUpdateProfile();

  const closeSheet = () => {
    setIsOpen(false);
    update.reset();
  };

  const saveLanguage = language => {
    if (!update.isPending) {
      update.mutate({ locale: language }, { onSuccess: closeSheet });
    }
  };

  return (
    <>
      <ListItem
        icon="translate"
        title={t('language.title')}
        trailing={t(`language.names.${locale}`)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('language.title')}
        message={t('language.message')}
        onDismiss={closeSheet}
      >
        <RadioRows
          options={LANGUAGES.map(language => ({
            value: language,
            label: t(`language.names.${language}`),
          }))}
          value={update.isPending ? update.variables.locale : locale}
          error={update.error && translateError(update.error)}
          onChange={saveLanguage}
        />
      </BottomSheet>
    </>
  );
};
