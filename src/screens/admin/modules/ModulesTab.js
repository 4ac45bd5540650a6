// Switches the company's modules on and off.
import { useTranslation } from 'react-i18next';

import {
  IconTile,
  ListSection,
  PageScrollView,
  SwitchRow,
  displayToast,
} from '../../../components/ui';
import { MODULES } from '../../../config/modules';
import { useSetModuleEnabled } from '../../../hooks/useCompany';
import { useHome } from '../../../hooks/useHome';
import { translateError } from '../../../i18n';

// A company module is a tile that depends on a switch of its own name.
const COMPANY_MODULES = MODULES.filter(({ key, requires }) => requires?.includes(key));

const ModuleSwitch = ({ module, isEnabled }) => {
  const { t } = useTranslation('admin');
  const mutation = useSetModuleEnabled(module.key);
  const onError = error => displayToast(translateError(error), { tone: 'danger' });
  return (
    <SwitchRow
      label={t(`moduleSwitches.${module.key}.name`)}
      hint={t(`moduleSwitches.${module.key}.hint`)}
      leading={<IconTile icon={module.icon} />}
      value={mutation.isPending ? mutation.variables : isEnabled}
      onChange={value => mutation.mutate(value, { onError })}
    />
  );
};

export const ModulesTab = () => {
  const { t } = useTranslation('admin');
  const { modules } = useHome().data;
  return (
    <PageScrollView>
      <ListSection
        title={t('moduleSwitches.title')}
        footnote={t('moduleSwitches.footnote')}
        dividerInset="tile"
      >
        {COMPANY_MODULES.map(module => (
          <ModuleSwitch key={module.key} module={module} isEnabled={modules.includes(module.key)} />
        ))}
      </ListSection>
    </PageScrollView>
  );
};
