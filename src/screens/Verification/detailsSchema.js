import { object, string } from 'yup';

import { getDayKey } from '../../utils/dates';
import {
  isAdult,
  normalizeDocumentNumber,
  normalizeName,
  normalizePersonalCode,
} from '../../utils/documents';

export const EMPTY_DETAILS = {
  doc_type: 'id_card',
  doc_number: '',
  personal_code: '',
  first_name: '',
  last_name: '',
  birth_date: '',
};

const buildFieldSchema = (invalidMessage, isValid) =>
  string()
    .required('kyc:details.required')
    .test('format', invalidMessage, (text) => !text || Boolean(isValid(text)));

const nameSchema = buildFieldSchema('kyc:details.nameInvalid', normalizeName);

export const detailsSchema = object({
  doc_number: string().when('doc_type', ([documentType]) =>
    buildFieldSchema(`kyc:documents.${documentType}.numberInvalid`, (text) =>
      normalizeDocumentNumber(documentType, text),
    ),
  ),
  personal_code: buildFieldSchema('kyc:details.personalCodeInvalid', normalizePersonalCode),
  first_name: nameSchema,
  last_name: nameSchema,
  birth_date: buildFieldSchema('kyc:details.underage', (birthDate) =>
    isAdult(birthDate, getDayKey(Date.now())),
  ),
});
