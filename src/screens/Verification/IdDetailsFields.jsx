import { useFormikContext } from 'formik';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField, IconButton } from '../../components';
import { BirthDateField } from './BirthDateField';
import { DocumentTypeField } from './DocumentTypeField';
import { PersonalCodeSheet } from './PersonalCodeSheet';

const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' };
// The limits leave room for pasted spaces, and match the server's.
const IDENTIFIER_PROPS = { autoCapitalize: 'characters', autoCorrect: false, maxLength: 30 };
const NAME_PROPS = { autoCapitalize: 'words', autoCorrect: false, maxLength: 50 };

export function IdDetailsFields() {
  const { t } = useTranslation('kyc');
  const documentType = useFormikContext().values.doc_type;
  const personalCodeRef = useRef(null);
  const firstNameRef = useRef(null);
  const lastNameRef = useRef(null);
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  return (
    <>
      <DocumentTypeField />
      <FormTextField
        name="doc_number"
        label={t(`documents.${documentType}.numberLabel`)}
        placeholder={t(`documents.${documentType}.numberExample`)}
        onSubmitEditing={() => personalCodeRef.current.focus()}
        {...IDENTIFIER_PROPS}
        {...NEXT_KEY_PROPS}
      />
      <FormTextField
        ref={personalCodeRef}
        name="personal_code"
        label={t('details.personalCode')}
        placeholder={t('details.personalCodePlaceholder')}
        trailing={
          <IconButton
            icon={CircleQuestionMark}
            label={t('personalCodeHelp.title')}
            tone="accent"
            isPlain
            onPress={() => setIsHelpVisible(true)}
          />
        }
        onSubmitEditing={() => firstNameRef.current.focus()}
        {...IDENTIFIER_PROPS}
        {...NEXT_KEY_PROPS}
      />
      <View className="flex-row gap-2.5">
        <FormTextField
          ref={firstNameRef}
          name="first_name"
          label={t('details.firstName')}
          autoComplete="given-name"
          className="flex-1"
          onSubmitEditing={() => lastNameRef.current.focus()}
          {...NAME_PROPS}
          {...NEXT_KEY_PROPS}
        />
        <FormTextField
          ref={lastNameRef}
          name="last_name"
          label={t('details.lastName')}
          autoComplete="family-name"
          returnKeyType="done"
          className="flex-1"
          {...NAME_PROPS}
        />
      </View>
      <BirthDateField />
      <PersonalCodeSheet
        documentType={documentType}
        isVisible={isHelpVisible}
        onClose={() => setIsHelpVisible(false)}
      />
    </>
  );
}
