import { DeviceSupport } from '@saylight/audio-engine';
import Share from 'react-native-share';

import type { ShareSheet } from '../services/device';

// A file name holds 255 bytes, and a code point takes up to four.
const MAX_FILE_NAME_CODE_POINT_COUNT = 60;

export function createShareSheet(): ShareSheet {
  return {
    async shareText(title, text) {
      await Share.open({
        title,
        subject: title,
        message: text,
        failOnCancel: false,
      });
    },

    async shareTextFile(fileName, text, extension = 'txt') {
      const baseName = [...fileName]
        .slice(0, MAX_FILE_NAME_CODE_POINT_COUNT)
        .join('');
      // The library never deletes the file that it writes for a data URL.
      const url = await DeviceSupport.writeSharedFile(
        `${baseName}.${extension}`,
        text,
      );
      await Share.open({
        title: fileName,
        subject: fileName,
        url,
        // Few Android apps accept text/markdown or text/vtt, and iOS goes by the extension.
        type: 'text/plain',
        failOnCancel: false,
      });
    },

    deleteSharedFiles: () => DeviceSupport.deleteSharedFiles(),
  };
}
