import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {createAlarmSound} from './alarmSound';
import {createAndroidImages} from './androidImages';
import {createIosImages} from './iosImages';
import type {AssetFiles} from './logo';

function writeFiles(outputDirectory: string, files: AssetFiles): void {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = join(outputDirectory, relativePath);
    mkdirSync(dirname(filePath), {recursive: true});
    writeFileSync(filePath, content);
  }
}

async function generateAssets(): Promise<void> {
  // Gradle reads this directory as Android resources, hence `raw`.
  writeFiles('src/assets/sounds', {'raw/alarm.wav': createAlarmSound()});
  writeFiles('android/app/src/main/res', createAndroidImages());
  writeFiles('ios/Vestline/Images.xcassets', await createIosImages());
}

void generateAssets();
