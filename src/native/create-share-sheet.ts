import { DeviceSupport } from '@saylight/audio-engine';
import Share from 'react-native-share';

import type { ShareSheet } from '../services/device';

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

    async shareTextFile(fileName, text) {
      // The library never deletes the file that it writes for a data URL.
      const url = await DeviceSupport.writeSharedFile(`${fileName}.txt`, text);
      await Share.open({
        title: fileName,
        subject: fileName,
        url,
        type: 'text/plain',
        failOnCancel: false,
      });
    },

    deleteSharedFiles: () => DeviceSupport.deleteSharedFiles(),
  };
}
