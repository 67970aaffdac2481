import Clipboard from '@react-native-clipboard/clipboard';
import {base64, utf8} from '@scure/base';
import {Share} from 'react-native';
import FileShare from 'react-native-share';
import type {Sharing} from '..';

export const sharing: Sharing = {
  copyText: text => Clipboard.setString(text),

  async shareText(text) {
    await Share.share({message: text});
  },

  async shareJsonFile(fileName, json) {
    await FileShare.open({
      // With the singular `filename`, Android appends a second extension.
      filenames: [fileName],
      urls: [
        `data:application/json;base64,${base64.encode(utf8.decode(json))}`,
      ],
      type: 'application/json',
      // Other apps can read the external cache before Android 11.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
