import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';

const mockFileUris = new Set();
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');
  return {
    Paths: { cache: 'file:///cache' },
    Directory: function Directory(...parts) {
      const uri = joinUri(parts);
      return {
        uri,
        exists: mockFileUris.size > 0,
        create() {},
        delete: () => mockFileUris.clear(),
      };
    },
    File: function File(...parts) {
      return {
        uri: joinUri(parts),
        move: async (destination) => mockFileUris.add(destination.uri),
      };
    },
  };
});

const sharePdf = (fileName) => documents.sharePdf({ html: '<p>1</p>', title: 'Receipt', fileName });

beforeEach(() => {
  jest.clearAllMocks();
  mockFileUris.clear();
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/random.pdf' });
});

test('prints the document on A4', async () => {
  await sharePdf('first.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>1</p>', width: 595, height: 842 }),
  );
});

test('shares the PDF under its own file name', async () => {
  await sharePdf('first.pdf');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/shared-documents/first.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('keeps only the latest document on the phone', async () => {
  await sharePdf('first.pdf');

  await sharePdf('second.pdf');

  expect([...mockFileUris]).toEqual(['file:///cache/shared-documents/second.pdf']);
});
