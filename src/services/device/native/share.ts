import NativeShare from 'react-native-share';
import type { Share } from '../share';

export const share: Share = {
  async shareFile({ uri, mimeType }) {
    await NativeShare.open({ url: uri, type: mimeType, failOnCancel: false });
  },
  async shareText(text) {
    await NativeShare.open({ message: text, failOnCancel: false });
  },
};
