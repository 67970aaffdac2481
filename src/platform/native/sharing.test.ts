import {
  createNativeModule,
  loadReactNative,
} from '../../../test/support/nativeModules';

jest.mock('@react-native-clipboard/clipboard', () => ({}));

let native, sharing;

beforeEach(() => {
  native = {...createNativeModule(['open']), getConstants: () => ({})};
  loadReactNative('ios', {RNShare: native});
  ({sharing} = jest.requireActual('./sharing'));
});

test('shares JSON as a UTF-8 file in private storage', async () => {
  const json = JSON.stringify({displayName: 'Zoë 李 🦺'});
  native.open.mockResolvedValue({success: true});
  await sharing.shareJsonFile('export.json', json);

  const [{urls, ...options}] = native.open.mock.lastCall;
  expect(Buffer.from(urls[0].split(',')[1], 'base64').toString()).toBe(json);
  expect(options).toMatchObject({
    filenames: ['export.json'],
    useInternalStorage: true,
  });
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
