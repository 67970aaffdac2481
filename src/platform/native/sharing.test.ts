import {
  createNativeModule,
  loadReactNative,
} from '../../../test/support/nativeModules';

jest.mock('@react-native-clipboard/clipboard', () => ({}));

let native, fileAccess, sharing;

beforeEach(() => {
  native = {...createNativeModule(['open']), getConstants: () => ({})};
  fileAccess = {
    ...createNativeModule(['writeFile', 'ls', 'unlink']),
    getConstants: () => ({CacheDir: '/cache'}),
  };
  loadReactNative('ios', {RNShare: native, FileAccess: fileAccess});
  ({sharing} = jest.requireActual('./sharing'));
});

test('shares JSON as a UTF-8 file in private storage', async () => {
  const json = JSON.stringify({displayName: 'Zoë 李 🦺'});
  native.open.mockResolvedValue({success: true});
  await sharing.shareJsonFile('export.json', json);

  expect(fileAccess.writeFile).toHaveBeenCalledWith(
    '/cache/export.json',
    json,
    'utf8',
  );
  expect(native.open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///cache/export.json'],
  });
});

test('deletes the shared files and no other cached file', async () => {
  fileAccess.ls.mockResolvedValue(['export.json', 'http-cache']);
  await sharing.deleteSharedFiles();
  expect(fileAccess.unlink.mock.calls).toEqual([['/cache/export.json']]);
});

test('resolves on dismissal and rejects on failure', async () => {
  native.open
    .mockResolvedValueOnce({success: false})
    .mockRejectedValueOnce(new Error('no data'));
  await expect(
    sharing.shareJsonFile('export.json', '{}'),
  ).resolves.toBeUndefined();
  await expect(sharing.shareJsonFile('export.json', '{}')).rejects.toThrow(
    'no data',
  );
});
