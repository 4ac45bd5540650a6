// Chooses or removes the logo. It is resized as a PNG, which keeps its transparency.
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { translateError } from '../../i18n';
import { CompanyLogo } from '../home/CompanyLogo';
import { AppText, InlineMessage, ListItem, ListSection, TextLink, useFormField } from '../ui';

// Every phone stores the logo, and shows it at 36 dp.
const MAX_LOGO_EDGE = 256;

export const LogoField = ({ companyName, uri }) => {
  const { t } = useTranslation('admin');
  const { permissions } = usePlatform();
  const { value: logo, setValue } = useFormField('logo');
  const { pickPhoto, errorCode } = usePhotoPicker({
    onPick: setValue,
    maxEdge: MAX_LOGO_EDGE,
    format: 'PNG',
  });
  const isDenied = errorCode === 'library_denied';

  return (
    <>
      <ListSection
        title={t('branding.logo')}
        trailing={
          logo && <TextLink label={t('branding.removeLogo')} onPress={() => setValue(null)} />
        }
      >
        <ListItem
          title={t(logo ? 'branding.yourLogo' : 'branding.noLogo')}
          subtitle={t('branding.logoHint')}
          leading={<CompanyLogo name={companyName} uri={uri} size={40} />}
          trailing={
            <AppText variant="bodyStrong" color="primaryText">
              {t(logo ? 'branding.changeLogo' : 'branding.chooseLogo')}
            </AppText>
          }
          hasChevron={false}
          onPress={() => pickPhoto('library')}
        />
      </ListSection>
      {errorCode && (
        <InlineMessage
          tone="danger"
          message={isDenied ? t('branding.photosDenied') : translateError({ code: errorCode })}
          action={
            isDenied && { label: t('branding.openSettings'), onPress: permissions.openSettings }
          }
        />
      )}
    </>
  );
};
