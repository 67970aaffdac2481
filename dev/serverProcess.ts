import {
  execFile,
  spawn,
  type ChildProcessWithoutNullStreams,
} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {systemClock, type Clock} from '../domain/clock';

export const TEST_JWT_SECRET = 'test-secret-of-at-least-32-characters';
export const TEST_ENCRYPTION_KEY = Buffer.alloc(32, 1);

/** Apart from dist/server, so that no running server's files are replaced. */
const BUILD_DIRECTORY = 'dist/test-server';

interface ExitResult {
  exitCode: number | null;
  output: string;
}

interface EntryPointProcess {
  child: ChildProcessWithoutNullStreams;
  exitResult: Promise<ExitResult>;
  getOutput: () => string;
}

interface ServerProcess {
  url: string;
  port: number;
  pid: number;
  clock: Clock;
  getOutput: () => string;
  stopServer: (signal?: NodeJS.Signals) => Promise<ExitResult>;
}

let buildResult: Promise<unknown> | undefined;

/** Runs the production build, once per test file or benchmark run. */
function buildServer(): Promise<unknown> {
  buildResult ??= promisify(execFile)('npm', [
    'run',
    'build:server',
    '--',
    `--outdir=${BUILD_DIRECTORY}`,
  ]);
  return buildResult;
}

async function spawnEntryPoint(
  name: 'main' | 'admin',
  args: string[],
  environment: NodeJS.ProcessEnv,
): Promise<EntryPointProcess> {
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
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  const exitResult = once(child, 'close').then(() => ({
    exitCode: child.exitCode,
    output,
  }));
  return {child, exitResult, getOutput: () => output};
}

/**
 * Starts the production build as a process, by default behind a declared proxy:
 * a client must send `X-Forwarded-Proto: https`. `environment` needs
 * DATABASE_URL. Rejects with the output if the process exits instead.
 */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const {child, exitResult, getOutput} = await spawnEntryPoint(
    'main',
    [],
    environment,
  );
  const logLine = await new Promise<string>((resolve, reject) => {
    createInterface({input: child.stdout}).on('line', line => {
      if (line.includes('"Server listening"')) {
        resolve(line);
      }
    });
    void exitResult.then(({exitCode, output}) =>
      reject(new Error(`The server exited with code ${exitCode}: ${output}`)),
    );
  });
  const {port, pid} = JSON.parse(logLine) as {port: number; pid: number};
  return {
    url: `${environment.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`,
    port,
    pid,
    clock: systemClock,
    getOutput,
    stopServer: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exitResult;
    },
  };
}

export async function runAdminCommand(
  environment: NodeJS.ProcessEnv,
  args: string[],
  input = '',
): Promise<ExitResult> {
  const {child, exitResult} = await spawnEntryPoint('admin', args, environment);
  child.stdin.end(input);
  return exitResult;
}
