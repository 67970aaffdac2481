import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';

/** Never resolves. It serves a build that is only checked, not installed. */
const PLACEHOLDER_API_URL = 'https://vestline.invalid';

mkdirSync('dist', {recursive: true});

for (const platform of ['android', 'ios']) {
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=dist/${platform}.bundle`,
      `--sourcemap-output=dist/${platform}.bundle.map`,
    ],
    {
      env: {VESTLINE_API_URL: PLACEHOLDER_API_URL, ...process.env},
      stdio: 'inherit',
    },
  );
}
