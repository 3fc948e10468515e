import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from './types';

export const deviceSharing: SharingService = {
  async shareText(message) {
    await Share.share({ message });
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async sharePdf({ html, fileName, pageSize }) {
    // Without textZoom, Android scales printed text by the system font size.
    const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
    const printedFile = new File(uri);
    const namedFile = new File(printedFile.parentDirectory, fileName);
    await printedFile.move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf' });
  },
};
