import Clipboard from '@react-native-clipboard/clipboard';
import {Share} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import FileShare from 'react-native-share';
import type {Sharing} from '..';

export const sharing: Sharing = {
  copyText: text => Clipboard.setString(text),

  async shareText(text) {
    await Share.share({message: text});
  },

  // The receiving app can still be reading the file after the sheet closes.
  async shareJsonFile(fileName, json) {
    const path = `${Dirs.CacheDir}/${fileName}`;
    await FileSystem.writeFile(path, json);
    await FileShare.open({
      url: `file://${path}`,
      type: 'application/json',
      failOnCancel: false,
    });
  },

  async deleteSharedFiles() {
    const fileNames = await FileSystem.ls(Dirs.CacheDir);
    await Promise.all(
      fileNames
        .filter(fileName => fileName.endsWith('.json'))
        .map(fileName => FileSystem.unlink(`${Dirs.CacheDir}/${fileName}`)),
    );
  },
};
