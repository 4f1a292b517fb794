import ageCases from '../../test-cases/ages.json';
import documentNumberCases from '../../test-cases/document-numbers.json';
import nameCases from '../../test-cases/names.json';
import personalCodeCases from '../../test-cases/personal-codes.json';
import {
  isAdult,
  normalizeDocumentNumber,
  normalizeName,
  normalizePersonalCode,
} from './documents';

test.each(personalCodeCases)('normalizes personal code %j to %j', (text, expected) => {
  expect(normalizePersonalCode(text)).toBe(expected);
});

test.each(documentNumberCases)('normalizes %s number %j to %j', (documentType, text, expected) => {
  expect(normalizeDocumentNumber(documentType, text)).toBe(expected);
});

test.each(nameCases)('normalizes name %j to %j', (text, expected) => {
  expect(normalizeName(text)).toBe(expected);
});

test.each(ageCases)('someone born on %s is an adult on %s: %s', (birthDate, today, expected) => {
  expect(isAdult(birthDate, today)).toBe(expected);
});
