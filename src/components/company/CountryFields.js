// The set-up rows for a country and region, whose choice fills in the time zone and currency.
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../common';
import { ListSection, useFormField } from '../ui';
import { FormTimeZoneField } from './FormTimeZoneField';
import { CurrencyField } from './policyFields';
import { toRegionOption } from './toRegionOption';

const OTHER_COUNTRY_CODE = 'other';

export const CountryFields = ({ countries }) => {
  const { t } = useTranslation('setup');
  const { values, setValues } = useFormikContext();
  const { error } = useFormField('countryCode');
  const findCountry = countryCode => countries.find(({ code }) => code === countryCode);
  const regions = findCountry(values.countryCode)?.regions ?? [];

  const selectCountry = countryCode => {
    const country = findCountry(countryCode);
    setValues({
      ...values,
      countryCode,
      regionCode: country?.regions[0].code ?? '',
      timeZone: country?.regions[0].timeZone ?? '',
      currencyDefault: country?.currency ?? '',
    });
  };

  const selectRegion = regionCode => {
    const { timeZone } = regions.find(({ code }) => code === regionCode);
    setValues({ ...values, regionCode, timeZone });
  };

  return (
    <ListSection
      title={t('form.location')}
      footnote={t(
        values.countryCode === OTHER_COUNTRY_CODE ? 'form.otherCountryHint' : 'form.countryHint',
      )}
    >
      <PickerField
        label={t('form.country')}
        options={[
          ...countries.map(toRegionOption),
          { value: OTHER_COUNTRY_CODE, label: t('form.otherCountry') },
        ]}
        value={values.countryCode}
        error={error}
        onChange={selectCountry}
      />
      {regions.length > 1 && (
        <PickerField
          label={t('form.region')}
          options={regions.map(toRegionOption)}
          value={values.regionCode}
          onChange={selectRegion}
        />
      )}
      {Boolean(values.countryCode) && (
        <FormTimeZoneField name="timeZone" label={t('admin:settings.timeZone')} />
      )}
      {Boolean(values.countryCode) && <CurrencyField />}
    </ListSection>
  );
};
