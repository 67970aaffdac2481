import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildPreview} from '../../../dev/preview/staticPreview';

export default async function buildSharedPreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'vestline-'));
  await buildPreview(outputDirectory, 'development');
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, {recursive: true});
}
