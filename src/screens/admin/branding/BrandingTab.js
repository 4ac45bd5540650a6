// The company's display name, logo and colours, with a live preview.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminTabForm } from '../../../components/admin/AdminTabForm';
import { BrandPreview } from '../../../components/branding/BrandPreview';
import { ColorFields } from '../../../components/branding/ColorFields';
import { LogoField } from '../../../components/branding/LogoField';
import { QueryContent } from '../../../components/common';
import { FormTextInput, ListSkeleton, displayToast } from '../../../components/ui';
import { useBranding, useLogoUri, useUpdateBranding } from '../../../hooks/useCompany';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { brandingSchema, hexColorSchema } from '../../../rules/companyForms';

const toFormValues = ({ name, primaryColor, accentColor, logoId }) => ({
  name,
  primaryColor,
  accentColor,
  logo: logoId ? { id: logoId } : null,
});

// Keeps the preview steady while a colour is half typed.
const useLastValidColor = text => {
  const { data: color } = hexColorSchema.safeParse(text);
  const [lastColor, setLastColor] = useState(color);
  if (color && color !== lastColor) {
    setLastColor(color);
  }
  return color ?? lastColor;
};

const BrandingForm = ({ branding }) => {
  const { t } = useTranslation('admin');
  const updateBranding = useUpdateBranding();
  const form = useRecordForm({
    initialValues: toFormValues(branding),
    schema: brandingSchema,
    onSubmit: async (values, { resetForm }) => {
      resetForm({ values: toFormValues(await updateBranding.mutateAsync(values)) });
      displayToast(t('branding.saved'));
    },
  });

  const { name, logo } = form.values;
  const storedLogoUri = useLogoUri(branding.logoUrl);
  const logoUri = logo && (logo.uri ?? storedLogoUri);
  const colors = {
    primaryColor: useLastValidColor(form.values.primaryColor),
    accentColor: useLastValidColor(form.values.accentColor),
  };

  return (
    <AdminTabForm form={form} submitLabel={t('branding.save')}>
      <BrandPreview name={name} logoUri={logoUri} {...colors} />
      <FormTextInput name="name" label={t('branding.name')} autoCapitalize="words" />
      <LogoField companyName={name} uri={logoUri} />
      <ColorFields {...colors} />
    </AdminTabForm>
  );
};

export const BrandingTab = () => {
  const { t } = useTranslation('admin');
  return (
    <QueryContent
      query={useBranding()}
      skeleton={<ListSkeleton hasSummary rowCounts={[1, 2]} />}
      errorTitle={t('branding.errorTitle')}
    >
      {branding => <BrandingForm branding={branding} />}
    </QueryContent>
  );
};
