import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {systemClock} from '../../../domain/clock';
import {TEST_ENCRYPTION_KEY, TEST_JWT_SECRET} from './testServer';

/**
 * Apart from dist/server, so that a test never replaces a running server's
 * files.
 */
const BUILD_DIRECTORY = 'dist/test-server';

let buildResult;

/** Runs the production build, once per test file. */
function buildServer() {
  buildResult ??= promisify(execFile)('npm', [
    'run',
    'build:server',
    '--',
    `--outdir=${BUILD_DIRECTORY}`,
  ]);
  return buildResult;
}

async function spawnEntryPoint(name, args, environment) {
  await buildServer();
  const child = spawn(
    process.execPath,
    [`${BUILD_DIRECTORY}/${name}.mjs`, ...args],
    {
      env: {
        PGPASSWORD: process.env.PGPASSWORD,
        HOST: '127.0.0.1',
        PORT: '0',
        TRUST_PROXY: '1',
        JWT_SECRET: TEST_JWT_SECRET,
        DATA_ENCRYPTION_KEYS: TEST_ENCRYPTION_KEY.toString('base64'),
        ...environment,
      },
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', chunk => (output += chunk));
  }
  const exitResult = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));
  return {child, exitResult, getOutput: () => output};
}

/**
 * Starts the production build as a process, by default behind a declared proxy:
 * a client must send `X-Forwarded-Proto: https`. `environment` needs
 * DATABASE_URL. Rejects with the output if the process exits instead.
 */
export async function startServerProcess(environment) {
  const {child, exitResult, getOutput} = await spawnEntryPoint(
    'main',
    [],
    environment,
  );
  const port = await new Promise((resolve, reject) => {
    createInterface({input: child.stdout}).on('line', line => {
      if (line.includes('"Server listening"')) {
        resolve(JSON.parse(line).port);
      }
    });
    exitResult.then(({exitCode, output}) =>
      reject(new Error(`The server exited with code ${exitCode}: ${output}`)),
    );
  });
  return {
    url: `${environment.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`,
    port,
    pid: child.pid,
    clock: systemClock,
    getOutput,
    /** Sends `signal` and returns `{exitCode, output}`. */
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exitResult;
    },
  };
}

/** Runs the built admin command and returns `{exitCode, output}`. */
export async function runAdminCommand(environment, args, input = '') {
  const {child, exitResult} = await spawnEntryPoint('admin', args, environment);
  child.stdin.end(input);
  return exitResult;
}
