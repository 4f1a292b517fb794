import { Picker } from '@react-native-picker/picker';
import { useField } from 'formik';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button, FieldFrame, Icon, SelectField, Sheet, Text } from '../../components';
import { useTheme } from '../../context/ThemeContext';

const DOCUMENT_TYPES = ['id_card', 'passport'];

function DocumentTypePicker(pickerProps) {
  const { t } = useTranslation('kyc');
  const [field, , helpers] = useField('doc_type');
  return (
    <Picker
      accessibilityLabel={t('details.documentType')}
      selectedValue={field.value}
      onValueChange={(value) => helpers.setValue(value)}
      {...pickerProps}
    >
      {DOCUMENT_TYPES.map((type) => (
        <Picker.Item key={type} value={type} label={t(`documents.${type}.name`)} />
      ))}
    </Picker>
  );
}

/** iOS draws the picker as a wheel, which needs a sheet. */
function WheelField({ label, value }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = () => setIsVisible(false);
  return (
    <>
      <SelectField label={label} value={value} onPress={() => setIsVisible(true)} />
      <Sheet
        isVisible={isVisible}
        title={label}
        onClose={closeSheet}
        footer={<Button label={t('actions.done')} onPress={closeSheet} />}
      >
        <DocumentTypePicker itemStyle={{ color: colors.text }} />
      </Sheet>
    </>
  );
}

/** A transparent dropdown covers the field, which keeps the look of the other fields. */
function DropdownField({ label, value }) {
  return (
    <FieldFrame>
      <View aria-hidden className="flex-1 flex-row items-center gap-3 px-4 py-2">
        <View className="flex-1">
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text weight="medium" style={{ fontSize: 17, lineHeight: 24 }}>
            {value}
          </Text>
        </View>
        <Icon icon={ChevronDown} size={20} />
      </View>
      {/* A screen reader skips a view with an opacity of 0. */}
      <DocumentTypePicker mode="dropdown" style={[StyleSheet.absoluteFill, { opacity: 0.01 }]} />
    </FieldFrame>
  );
}

export function DocumentTypeField() {
  const { t } = useTranslation('kyc');
  const [field] = useField('doc_type');
  const Field = Platform.OS === 'ios' ? WheelField : DropdownField;
  return <Field label={t('details.documentType')} value={t(`documents.${field.value}.name`)} />;
}
