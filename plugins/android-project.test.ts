// Reads the Android project that Expo generates. Compiling it takes the Android SDK, which no test has.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { FORMATS } from '@/lib/formats/format';
import { dependencies } from '@/package.json';
import { scratchFolder } from '@/testing/scratch';

const ROOT = path.resolve(__dirname, '..');
const node = (...words) =>
  execFileSync(process.execPath, words, { cwd: ROOT, stdio: 'pipe', maxBuffer: Infinity }).toString();
const autolinking = (verb) =>
  JSON.parse(node(require.resolve('expo/bin/autolinking'), verb, '--platform', 'android', '--json'));

const attribute = (elements = [], name = 'name') => elements.flatMap(({ $ }) => $[`android:${name}`] ?? []);
const readManifest = async (file) =>
  (await XML.readXMLAsync({ path: file, fallback: '<manifest/>' })).manifest;

let android, main, expoModules, nativeFolders;
const text = (file) => fs.readFileSync(path.join(android, file), 'utf8');

beforeAll(async () => {
  const project = scratchFolder();
  for (const name of ['app.json', 'package.json', 'plugins', 'assets']) {
    fs.cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  node('scripts/expo.mjs', 'prebuild', project, '--platform', 'android', '--no-install');
  android = path.join(project, 'android');
  main = await readManifest(`${android}/app/src/main/AndroidManifest.xml`);

  expoModules = autolinking('resolve');
  nativeFolders = Object.fromEntries([
    ...Object.values(autolinking('react-native-config').dependencies).map(({ name, platforms }) => [
      name,
      platforms.android.sourceDir,
    ]),
    ...expoModules.modules.map(({ packageName, projects }) => [packageName, projects[0].sourceDir]),
  ]);
}, 180_000);

/** Merges as Gradle does: the libraries, then the app, then the build type, each able to remove from the last. */
async function permissionsIn(buildType) {
  const sourceSets = [
    ...Object.values(nativeFolders).flatMap((folder) => [`${folder}/src/main`, `${folder}/src/${buildType}`]),
    `${android}/app/src/main`,
    `${android}/app/src/${buildType}`,
  ];
  const permissions = new Set();
  for (const sourceSet of sourceSets) {
    for (const { $ } of (await readManifest(`${sourceSet}/AndroidManifest.xml`))['uses-permission'] ?? []) {
      const name = $['android:name'].replace('android.permission.', '');
      permissions[$['tools:node'] === 'remove' ? 'delete' : 'add'](name);
    }
  }
  return [...permissions].sort();
}

test('a release build asks for storage and the camera, and nothing else', async () => {
  expect(await permissionsIn('release')).toEqual([
    'CAMERA',
    'MANAGE_EXTERNAL_STORAGE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('a development build keeps the network, and has no microphone', async () => {
  const permissions = await permissionsIn('debug');
  expect(permissions).toContain('INTERNET');
  expect(permissions).not.toContain('RECORD_AUDIO');
});

test('Android 7 to 10 reach storage by path', () => {
  const storage = main['uses-permission'].filter(({ $ }) => /(READ|WRITE)_EXTERNAL/.test($['android:name']));
  expect(attribute(storage, 'maxSdkVersion').map((version) => version >= 29)).toEqual([true, true]);
  expect(attribute(main.application, 'requestLegacyExternalStorage')).toEqual(['true']);
});

test('a device without a camera can install the app', () => {
  expect(attribute(main['uses-feature'])).toContain('android.hardware.camera');
  expect(attribute(main['uses-feature'], 'required')).not.toContain('true');
});

test('the app is offered for the eight formats, from a provider or a path', () => {
  const filters = main.application[0].activity[0]['intent-filter'];
  const [filter, ...others] = filters.filter(({ data }) => attribute(data, 'mimeType').length > 0);
  expect(others).toEqual([]);
  expect(attribute(filter.action)).toEqual(['android.intent.action.VIEW']);
  expect(attribute(filter.category)).toEqual(['android.intent.category.DEFAULT']);
  expect(attribute(filter.data, 'scheme')).toEqual(['content', 'file']);
  expect(attribute(filter.data, 'mimeType')).toEqual(Object.values(FORMATS).map(({ mimeType }) => mimeType));
});

test('nothing is backed up or moved to a new phone', async () => {
  expect(attribute(main.application, 'allowBackup')).toEqual(['false']);
  const [resource] = attribute(main.application, 'dataExtractionRules');
  const rules = await XML.parseXMLAsync(text(`app/src/main/res/${resource.slice(1)}.xml`));
  for (const way of ['cloud-backup', 'device-transfer']) {
    const excluded = rules['data-extraction-rules'][way][0].exclude.map(({ $ }) => $.domain);
    expect(excluded).toEqual(expect.arrayContaining(['root', 'file', 'database', 'sharedpref']));
  }
});

test("a release build's WebView and camera ask nothing of Google Play", async () => {
  const [application] = (await readManifest(`${android}/app/src/release/AndroidManifest.xml`)).application;
  const settings = application['meta-data'].map(({ $ }) => Object.values($).join('='));
  expect(settings).toEqual([
    'android.webkit.WebView.MetricsOptOut=true',
    'android.webkit.WebView.EnableSafeBrowsing=false',
    'com.google.mlkit.vision.DEPENDENCIES=remove',
  ]);
});

test('documents are not mirrored on a right-to-left phone', () => {
  expect(attribute(main.application, 'supportsRtl')).toEqual(['false']);
});

test('Back reaches the screens, and turning or folding the phone keeps them', () => {
  expect(attribute(main.application, 'enableOnBackInvokedCallback')).toEqual(['false']);
  expect(attribute(main.application[0].activity, 'configChanges')[0].split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize', 'smallestScreenSize', 'uiMode']),
  );
});

test('a release build is shrunk, and keeps what is found by name', () => {
  for (const property of [
    'android.enableMinifyInReleaseBuilds',
    'android.enableShrinkResourcesInReleaseBuilds',
  ]) {
    expect(text('gradle.properties')).toContain(`${property}=true`);
    expect(text('app/build.gradle')).toContain(`findProperty('${property}')`);
  }
  expect(text('app/proguard-rules.pro')).toContain('-keep class io.legere.pdfiumandroid.**');
  expect(text('app/proguard-rules.pro')).toMatch(/-keepnames .*\.CodedException/);
  expect(fs.readFileSync(`${nativeFolders['react-native-pdf']}/build.gradle`, 'utf8')).toContain(
    'io.legere:pdfiumandroid',
  );
  expect(text('app/build.gradle')).toContain("pickFirst 'lib/arm64-v8a/libc++_shared.so'");
});

test("the camera is built without Google's barcode scanner", () => {
  expect(text('gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
  // The prebuilt module ignores that property.
  expect(expoModules.configuration.buildFromSource).toContain('expo-camera');
});

test('the stored index may grow to 200 MB', () => {
  expect(text('gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
});

test('the launcher icon is adaptive, with a themed layer', () => {
  expect(text('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(/<foreground[^]*<monochrome/);
});

test('autolinking resolves every dependency that has Android code', () => {
  const native = Object.keys(dependencies).filter((name) =>
    ['build.gradle', 'build.gradle.kts'].some((file) =>
      fs.existsSync(`${ROOT}/node_modules/${name}/android/${file}`),
    ),
  );
  expect(native).toContain('react-native-pdf');
  expect(native.filter((name) => !nativeFolders[name])).toEqual([]);
});

/** In a process of its own, since codegen's parser needs the WebAssembly that tests run without. */
function codegenSchemas(specFolders) {
  const script = `const codegen = require('@react-native/codegen/lib/cli/combine/combine-js-to-schema');
    JSON.stringify(process.argv.slice(1).map((folder) => codegen.combineSchemasInFileList([folder], 'android')))`;
  return JSON.parse(node('--print', script, ...specFolders));
}

test("React Native's codegen accepts each module's spec, and its Android source has each method", () => {
  const libraries = Object.values(nativeFolders).flatMap((folder) => {
    const { codegenConfig } = JSON.parse(fs.readFileSync(`${folder}/../package.json`, 'utf8'));
    return codegenConfig ? { folder, specs: `${folder}/../${codegenConfig.jsSrcsDir}` } : [];
  });
  const methods = codegenSchemas(libraries.map(({ specs }) => specs)).flatMap(({ modules }, at) => {
    const { folder } = libraries[at];
    const source = fs
      .readdirSync(folder, { recursive: true })
      .filter((file) => /\.(java|kt)$/.test(file) && !/paper|oldarch/.test(file))
      .map((file) => fs.readFileSync(`${folder}/${file}`, 'utf8'))
      .join();
    return Object.values(modules)
      .flatMap(({ spec }) => spec?.methods ?? [])
      .map(({ name }) => ({
        folder,
        name,
        isThere: name === 'getConstants' || source.includes(` ${name}(`),
      }));
  });
  expect(methods.length).toBeGreaterThan(100);
  expect(methods.filter(({ isThere }) => !isThere)).toEqual([]);
});
