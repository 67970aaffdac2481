import path from 'node:path';
import {build, mergeConfig, preview, type InlineConfig} from 'vite';
import {createViteConfig} from './viteConfig';

interface StaticPreview {
  url: string;
  closePreview: () => Promise<void>;
}

function createStaticConfig(
  outputDirectory: string,
  serverUrl = '',
): InlineConfig {
  return mergeConfig(createViteConfig(serverUrl), {
    build: {
      outDir: path.resolve(outputDirectory),
      emptyOutDir: true,
      minify: false,
    },
    preview: {host: '127.0.0.1', port: 0},
  });
}

/** React's `development` build reports the warnings that tests check for. */
export async function buildPreview(
  outputDirectory: string,
  nodeEnv: 'development' | 'production',
): Promise<void> {
  await build(
    mergeConfig(createStaticConfig(outputDirectory), {
      define: {'process.env.NODE_ENV': JSON.stringify(nodeEnv)},
    }),
  );
}

/** Serves the output of `buildPreview`, which loads faster than Vite's dev server. */
export async function servePreview(
  outputDirectory: string,
  serverUrl: string,
): Promise<StaticPreview> {
  const server = await preview({
    ...createStaticConfig(outputDirectory, serverUrl),
    logLevel: 'silent',
  });
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    closePreview: () => server.close(),
  };
}
