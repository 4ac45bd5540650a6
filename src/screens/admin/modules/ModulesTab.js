// Switches the company's modules on and off.
import { useTranslation } from 'react-i18next';

import { displayErrorToast } from '../../../components/common';
import { IconTile, ListSection, PageScrollView, SwitchRow } from '../../../components/ui';
import { MODULES } from '../../../config/modules';
import { useSetModuleEnabled } from '../../../hooks/useCompany';
import { useHome } from '../../../hooks/useHome';

// A company module is a tile that depends on a switch of its own name.
const COMPANY_MODULES = MODULES.filter(({ key, requires }) => requires?.includes(key));

const ModuleSwitch = ({ module, isEnabled }) => {
  const { t } = useTranslation('admin');
  const mutation = useSetModuleEnabled(module.key);
  return (
    <SwitchRow
      label={t(`moduleSwitches.${module.key}.name`)}
      hint={t(`moduleSwitches.${module.key}.hint`)}
      leading={<IconTile icon={module.icon} />}
      value={mutation.isPending ? mutation.variables : isEnabled}
      onChange={value => mutation.mutate(value, { onError: displayErrorToast })}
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
