import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. iOS takes the margins from here, and Android from the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export const documents = {
  async sharePdf({ html, title, fileName }) {
    // An Android app may read the file after the sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'shared-documents');
    if (directory.exists) directory.delete();
    directory.create();

    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const namedFile = new File(directory, fileName);
    await new File(uri).move(namedFile);
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: title,
    });
  },
};
