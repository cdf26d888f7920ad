import Clipboard from '@react-native-clipboard/clipboard';

import type { TextClipboard } from '../services/device';

export function createTextClipboard(): TextClipboard {
  return { copyText: text => Clipboard.setString(text) };
}
