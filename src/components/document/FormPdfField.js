// A form's PDF, as `{ id, name }` or null, chosen on the upload page.
import { StyleSheet, View } from 'react-native';

import { ChooseFiles } from '../common';
import { FieldMessage, ListSection, TextLink, useFormField } from '../ui';
import { PdfRow } from './PdfRow';

/** `clearLabel` names the link that drops the PDF, after which another can be chosen. */
export const FormPdfField = ({ name, label, purpose, clearLabel, onUploaded }) => {
  const { value, error, setValue } = useFormField(name);

  const handleUploaded = async ({ files: [file] }) => {
    await setValue({ id: file.id, name: file.name });
    onUploaded?.(file);
  };

  return value ? (
    <ListSection
      title={label}
      trailing={<TextLink label={clearLabel} onPress={() => setValue(null)} />}
    >
      <PdfRow fileName={value.name} />
    </ListSection>
  ) : (
    <View style={styles.field}>
      <ChooseFiles purpose={purpose} title={label} onUploaded={handleUploaded} />
      <FieldMessage error={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
});
