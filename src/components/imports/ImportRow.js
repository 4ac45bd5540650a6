// One row of the preview: a person with their problems, their changes, or their values on request.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon, AppText, IconTile, ListItem, PersonAvatar } from '../ui';
import { formatChange, formatProblem, listAddedValues, summarizeAdded } from './importText';

export const getRowKey = row => `${row.rowNumber} ${row.email}`;

const listLines = ({ email, changes, problems }, outcome) => {
  switch (outcome) {
    case 'invalid':
      return problems.map(formatProblem);
    case 'changed':
      return changes.map(formatChange);
    case 'added':
      return [email, summarizeAdded(changes)];
    default:
      return [email];
  }
};

const TextLines = ({ lines, color }) => (
  <View style={styles.lines}>
    {lines.map(line => (
      <AppText key={line} variant="secondary" color={color}>
        {line}
      </AppText>
    ))}
  </View>
);

export const ImportRow = ({ row, outcome }) => {
  const { t } = useTranslation('imports');
  const [isExpanded, setIsExpanded] = useState(false);
  const isInvalid = outcome === 'invalid';
  const name = row.fullName || row.email;
  const rowLabel = t('rowNumber', { number: row.rowNumber });
  const expansionProps = outcome === 'added' && {
    'aria-expanded': isExpanded,
    trailing: (
      <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="caption" />
    ),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <ListItem
      title={isInvalid ? [rowLabel, name].filter(Boolean).join(' · ') : name || rowLabel}
      leading={
        isInvalid ? (
          <IconTile icon="alert-outline" tone="warning" />
        ) : (
          <PersonAvatar person={{ id: row.email, fullName: name }} />
        )
      }
      subtitle={
        <TextLines
          lines={listLines(row, outcome)}
          color={isInvalid ? 'warning' : 'textSecondary'}
        />
      }
      hasChevron={false}
      {...expansionProps}
    >
      {isExpanded && <TextLines lines={listAddedValues(row.changes)} color="text" />}
    </ListItem>
  );
};

const styles = StyleSheet.create({
  lines: { gap: 2 },
});
