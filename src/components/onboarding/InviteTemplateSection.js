// The invite form's choice of an onboarding template, bound to `onboardingTemplateId`.
import { useTranslation } from 'react-i18next';

import { useTemplates } from '../../hooks/useOnboarding';
import { translateError } from '../../i18n';
import { FormPickerField } from '../common';
import { ListSection } from '../ui';

export const InviteTemplateSection = () => {
  const { t } = useTranslation('onboarding');
  const { data, error } = useTemplates();
  const templates = data?.items ?? [];
  const hint = t(data?.items.length === 0 ? 'invite.noTemplates' : 'assign.hint');

  return (
    <ListSection title={t('title')} footnote={error && !data ? translateError(error) : hint}>
      <FormPickerField
        name="onboardingTemplateId"
        label={t('template.title')}
        options={[
          { value: '', label: t('invite.none') },
          ...templates.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
    </ListSection>
  );
};
