import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {devNull} from 'node:os';
import {relative} from 'node:path';
import {promisify} from 'node:util';
import {MINUTE_MS} from '../../domain/time';

const BUILD_TIMEOUT_MS = 10 * MINUTE_MS;
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

/** Node.js and Chromium have these, so no other test would notice one. */
const APIS_MISSING_ON_PHONES = [
  /\bnew TextDecoder\b|\bbytesToUtf8\(/,
  /\bIntl\.(RelativeTimeFormat|ListFormat|DisplayNames|DurationFormat|Segmenter|Locale)\(/,
  /\bstructuredClone\(/,
  /\bcrypto\.(randomUUID|subtle)\b/,
  /\bAbortSignal\.(timeout|any)\(|\.throwIfAborted\(/,
  /\bURL\.(canParse|parse)\(/,
  /\.toSorted\(/,
];

const runCommand = promisify(execFile);

const buildBundles = apiUrl =>
  runCommand('npm', ['run', 'bundle'], {
    env: {...process.env, VESTLINE_API_URL: apiUrl},
  });

/** Returns the bundled files that are not from a package or from Metro. */
function readProjectSources(bundlePath) {
  const {sources, sourcesContent} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources
    .map((source, index) => ({
      path: relative('.', source),
      content: sourcesContent[index],
    }))
    .filter(({path}) => !/^(node_modules\/|__prelude__|require-)/.test(path));
}

beforeAll(() => buildBundles(undefined), BUILD_TIMEOUT_MS);

describe.each(['dist/android.bundle', 'dist/ios.bundle'])('%s', bundlePath => {
  test(
    'compiles to Hermes bytecode',
    async () => {
      const {stderr} = await runCommand(HERMESC_PATH, [
        '-w',
        '-O',
        '-emit-binary',
        `-out=${devNull}`,
        bundlePath,
      ]);
      expect(stderr).toBe('');
    },
    BUILD_TIMEOUT_MS,
  );

  test('contains nothing from dev/, test/ or server/', () => {
    const paths = readProjectSources(bundlePath).map(({path}) => path);
    expect(paths).toContain('src/createApp.tsx');
    expect(
      paths.filter(path => !/^(src\/|domain\/|app\.json$)/.test(path)),
    ).toEqual(['index.js']);
  });

  test('calls no API that Hermes and React Native lack', () => {
    const usages = readProjectSources(bundlePath).flatMap(({path, content}) =>
      APIS_MISSING_ON_PHONES.filter(pattern => pattern.test(content)).map(
        pattern => `${path}: ${pattern}`,
      ),
    );
    expect(usages).toEqual([]);
  });

  test("has the server's address inlined", () => {
    expect(readFileSync(bundlePath).includes('https://vestline.invalid')).toBe(
      true,
    );
  });
});

test(
  'a release build refuses an address that is not https, with a warm cache too',
  async () => {
    await expect(buildBundles('http://vestline.invalid')).rejects.toThrow(
      'VESTLINE_API_URL must be a URL with protocol https:, received http://vestline.invalid',
    );
  },
  BUILD_TIMEOUT_MS,
);
