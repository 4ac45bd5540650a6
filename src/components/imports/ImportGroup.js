// The first rows of one outcome, with a link to all of them.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListSection, TextLink } from '../ui';
import { ImportRow, getRowKey } from './ImportRow';

export const ImportGroup = ({ draftId, group: { outcome, count, items } }) => {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const title = t(`outcomes.${outcome}`);
  const linkLabel = t('seeAll', { count });

  return (
    <ListSection
      title={title}
      trailing={
        count > items.length && (
          <TextLink
            label={linkLabel}
            aria-label={`${linkLabel}, ${title}`}
            onPress={() => navigation.navigate('StaffImportRows', { id: draftId, outcome })}
          />
        )
      }
      footnote={t(`footnotes.${outcome}`, { defaultValue: '' }) || undefined}
      dividerInset="tile"
    >
      {items.map(row => (
        <ImportRow key={getRowKey(row)} row={row} outcome={outcome} />
      ))}
    </ListSection>
  );
};
