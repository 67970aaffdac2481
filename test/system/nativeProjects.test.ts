import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {LANGUAGES} from '../../domain/user';
import {dependencies} from '../../package.json';

const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/Vestline';

const readText = (...pathSegments) =>
  readFileSync(join(...pathSegments), 'utf8');
const listFiles = (directory, pattern) =>
  readdirSync(directory, {recursive: true}).filter(path => pattern.test(path));

test('autolinking finds every native dependency on both platforms', () => {
  const config = JSON.parse(execFileSync('npx', ['react-native', 'config']));
  const linkedNames = Object.values(config.dependencies)
    .filter(({platforms}) => platforms.android && platforms.ios)
    .map(({name}) => name);
  const expectedNames = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  expect(linkedNames).toContain('react-native-ble-plx');
  expect(linkedNames.sort()).toEqual(expectedNames.sort());
});

test.each([
  [ANDROID_DIRECTORY, /\.xml$/],
  [IOS_DIRECTORY, /\.(plist|entitlements|xcprivacy)$/],
])('the XML in %s is well-formed', (directory, pattern) => {
  const paths = listFiles(directory, pattern);
  expect(paths).not.toEqual([]);
  expect(
    paths.filter(
      path => XMLValidator.validate(readText(directory, path)) !== true,
    ),
  ).toEqual([]);
});

describe('the Android manifest', () => {
  const {manifest} = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readText(ANDROID_DIRECTORY, 'AndroidManifest.xml'));
  const {application} = manifest;

  test('names only classes that exist', () => {
    const {activity, service, receiver} = application;
    for (const {name} of [application, ...activity, service, receiver]) {
      const className = name.slice(1);
      expect(
        readText(ANDROID_DIRECTORY, `java/com/vestline/app/${className}.kt`),
      ).toContain(`class ${className} `);
    }
  });

  test('shows only the alarm over the lock screen', () => {
    expect(
      application.activity.filter(({showWhenLocked}) => showWhenLocked),
    ).toMatchObject([{name: '.AlarmActivity', exported: 'false'}]);
  });

  test('declares the permission of each foreground service type', () => {
    for (const type of application.service.foregroundServiceType.split('|')) {
      const suffix = type.replace(/[A-Z]/g, '_$&').toUpperCase();
      expect(manifest['uses-permission']).toContainEqual({
        name: `android.permission.FOREGROUND_SERVICE_${suffix}`,
      });
    }
  });
});

describe('the Xcode project', () => {
  const {objects} = xcode
    .project('ios/Vestline.xcodeproj/project.pbxproj')
    .parseSync().hash.project;
  const info = plist.parse(readText(IOS_DIRECTORY, 'Info.plist'));
  const getPhaseEntries = phaseType =>
    Object.values(objects[phaseType])[0].files.map(({comment}) => comment);

  test('refers only to files that exist', () => {
    const paths = Object.values(objects.PBXFileReference)
      .map(({path}) => path?.replaceAll('"', ''))
      .filter(path => /^(Vestline|\.\.)\//.test(path));
    expect(paths).toContain('../src/assets/sounds/raw/alarm.wav');
    expect(paths.filter(path => !existsSync(join('ios', path)))).toEqual([]);
  });

  test('compiles every source file', () => {
    expect(getPhaseEntries('PBXSourcesBuildPhase').sort()).toEqual(
      listFiles(IOS_DIRECTORY, /\.(swift|mm)$/)
        .map(path => `${path} in Sources`)
        .sort(),
    );
  });

  test.each(listFiles('src/assets/fonts', /\.ttf$/))(
    'bundles and registers %s',
    fileName => {
      expect(getPhaseEntries('PBXResourcesBuildPhase')).toContain(
        `${fileName} in Resources`,
      );
      expect(info.UIAppFonts).toContain(fileName);
    },
  );

  test.each(LANGUAGES)('has every usage description in %s', language => {
    const strings = readText(
      IOS_DIRECTORY,
      `${language}.lproj/InfoPlist.strings`,
    );
    expect(
      [...strings.matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(([, key]) => key),
    ).toEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    );
  });
});
