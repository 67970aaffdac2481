import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {chromium} from '@playwright/test';
import {getChromiumOptions} from '../chromium';
import {dropDatabase, prepareDatabase, resolveDatabaseUrl} from '../database';
import {startDevelopmentServer} from '../developmentServer';
import {buildPreview, servePreview} from '../preview/staticPreview';
import {seedDatabase} from '../seed/seedDatabase';
import {createMailbox} from '../standIns/mailbox';
import {captureScreens} from './captureScreens';
import {writeImages} from './writeImages';

const HOST = '127.0.0.1';

/** Ordered from the last resource acquired to the first. */
const cleanups: (() => Promise<void>)[] = [];

async function startSeededServer(): Promise<string> {
  const databaseUrl = resolveDatabaseUrl(`vestline_screenshots_${process.pid}`);
  const mailbox = createMailbox();
  await prepareDatabase(databaseUrl);
  cleanups.unshift(() => dropDatabase(databaseUrl));
  const server = await startDevelopmentServer({
    databaseUrl,
    host: HOST,
    port: 0,
    mailbox,
  });
  cleanups.unshift(server.stopServer);
  const serverUrl = `http://${HOST}:${server.port}`;
  await seedDatabase({serverUrl, databaseUrl, mailbox});
  return serverUrl;
}

async function startPreview(serverUrl: string): Promise<string> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'vestline-'));
  cleanups.unshift(() => rm(outputDirectory, {recursive: true}));
  await buildPreview(outputDirectory, 'production');
  const preview = await servePreview(outputDirectory, serverUrl);
  cleanups.unshift(preview.closePreview);
  return preview.url;
}

async function generateScreenshots(): Promise<void> {
  try {
    const previewUrl = await startPreview(await startSeededServer());
    const browser = await chromium.launch(getChromiumOptions());
    cleanups.unshift(() => browser.close());
    await writeImages(await captureScreens(browser, previewUrl));
  } finally {
    for (const runCleanup of cleanups) {
      await runCleanup();
    }
  }
}

// The heartbeat of the seeded vests would keep the process alive.
void generateScreenshots().then(() => process.exit());
