// The tiles of the modules that the employee can open, with management tools in a group above.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listAvailableModules } from '../../config/modules';
import { spacing } from '../../theme';
import { SectionHeader, StateMessage, useIsNarrow } from '../ui';
import { ModuleTile } from './ModuleTile';

// Approvals has a row to itself. So does a last tile without a neighbour, which avoids a gap.
const arrangeRows = (modules, columnCount) => {
  const rows = modules.filter(({ key }) => key === 'approvals').map(module => [module]);
  const otherModules = modules.filter(({ key }) => key !== 'approvals');
  for (let index = 0; index < otherModules.length; index += columnCount) {
    rows.push(otherModules.slice(index, index + columnCount));
  }
  return rows;
};

const TileGroup = ({ title, modules, home }) => {
  const columnCount = useIsNarrow() ? 1 : 2;
  if (modules.length === 0) {
    return null;
  }
  return (
    <View>
      {title && <SectionHeader title={title} />}
      <View style={styles.rows}>
        {arrangeRows(modules, columnCount).map(row => (
          <View key={row[0].key} style={styles.row}>
            {row.map(module => (
              <ModuleTile key={module.key} module={module} home={home} isWide={row.length === 1} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
};

export const ModuleGrid = ({ home }) => {
  const { t } = useTranslation('home');
  const modules = listAvailableModules(home);
  if (modules.length === 0) {
    return (
      <StateMessage
        icon="view-grid-outline"
        title={t('empty.title')}
        message={t('empty.message', { companyName: home.company.name })}
      />
    );
  }

  const personalModules = modules.filter(({ roles }) => roles.includes('employee'));
  const managementModules = modules.filter(module => !personalModules.includes(module));
  return (
    <>
      <TileGroup title={t('groups.manage')} modules={managementModules} home={home} />
      <TileGroup
        title={managementModules.length > 0 && t('groups.personal')}
        modules={personalModules}
        home={home}
      />
    </>
  );
};

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
});
