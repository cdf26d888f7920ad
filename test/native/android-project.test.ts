import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import {
  findFilesContaining,
  listFiles,
  readAndroidXml,
  readText,
} from './project-files';

const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const ENGINE_MANIFEST =
  'modules/audio-engine/android/src/main/AndroidManifest.xml';

// Declared in the manifest inside Notifee's core archive.
const NOTIFEE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

function listPermissions(manifestPath, mergeRule?) {
  return (readAndroidXml(manifestPath).manifest['uses-permission'] ?? [])
    .filter(permission => permission.node === mergeRule)
    .map(permission => permission.name.replace('android.permission.', ''));
}

function listReleasePermissions() {
  const libraryManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(manifestPath));
  const declared = [
    APP_MANIFEST,
    RELEASE_MANIFEST,
    ...libraryManifests,
  ].flatMap(manifestPath => listPermissions(manifestPath));
  const removed = listPermissions(RELEASE_MANIFEST, 'remove');
  return [...new Set([...declared, ...NOTIFEE_PERMISSIONS])]
    .filter(permission => !removed.includes(permission))
    .sort();
}

describe('the Android release configuration', () => {
  it('declares only the permissions that the app uses, and not INTERNET', () => {
    expect(listReleasePermissions()).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('names the release signing config, and not the debug one', () => {
    const [, releaseBlock] = readText('android/app/build.gradle')
      .split('buildTypes')[1]
      .split('release {');

    expect(releaseBlock).toContain('signingConfigs.findByName("release")');
    expect(releaseBlock).not.toContain('signingConfigs.debug');
  });

  it('passes the CMake flag for 16 KB pages', () => {
    expect(readText('modules/audio-engine/android/build.gradle')).toContain(
      '-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON',
    );
  });
});

describe('the Android backup rules', () => {
  it('are turned off in the manifest', () => {
    expect(readAndroidXml(APP_MANIFEST).manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'exclude every storage domain from %s',
    section => {
      const rules = readAndroidXml(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      )['data-extraction-rules'][section];

      expect(rules).toEqual({
        exclude: [
          'root',
          'file',
          'database',
          'sharedpref',
          'external',
          'device_root',
          'device_file',
          'device_database',
          'device_sharedpref',
        ].map(domain => ({ domain, path: '.' })),
      });
    },
  );
});

describe('the declaration of the Android capture service', () => {
  const { service } = readAndroidXml(ENGINE_MANIFEST).manifest.application;

  it('is a private microphone service', () => {
    expect(service).toMatchObject({
      foregroundServiceType: 'microphone',
      exported: 'false',
    });
  });

  it('sets stopWithTask to false', () => {
    expect(service.stopWithTask).toBe('false');
  });

  it('uses the same headless task key in Kotlin and TypeScript', () => {
    const [, taskKey] = readText(
      'modules/audio-engine/android/src/main/java/app/saylight/engine/BackgroundExecution.kt',
    ).match(/HEADLESS_TASK_KEY = "(\w+)"/);

    expect(
      readText('modules/audio-engine/src/register-capture-task.ts'),
    ).toContain(`'${taskKey}'`);
  });
});

describe('the Android manifests', () => {
  const activities = [APP_MANIFEST, ENGINE_MANIFEST].flatMap(
    manifestPath => readAndroidXml(manifestPath).manifest.application.activity,
  );
  const lockScreenActivities = activities.filter(
    ({ showWhenLocked }) => showWhenLocked === 'true',
  );

  it('set showWhenLocked only on AlarmActivity, which is private and in its own task', () => {
    expect(lockScreenActivities).toMatchObject([
      {
        name: 'app.saylight.engine.AlarmActivity',
        exported: 'false',
        taskAffinity: '',
      },
    ]);
  });

  it('declare the activity that create-notifier.ts names for full-screen intents', () => {
    expect(readText('src/native/create-notifier.ts')).toContain(
      `'${lockScreenActivities[0].name}'`,
    );
  });
});

describe('the Android keyboard configuration', () => {
  it('sets windowSoftInputMode to adjustResize', () => {
    expect(
      readAndroidXml(APP_MANIFEST).manifest.application.activity,
    ).toMatchObject({ windowSoftInputMode: 'adjustResize' });
  });

  it('has no WindowInsets reference in the app’s Kotlin source', () => {
    const kotlinPaths = listFiles('android/app/src', /\.kt$/);

    expect(kotlinPaths).not.toHaveLength(0);
    expect(findFilesContaining(kotlinPaths, /WindowInsets/)).toEqual([]);
  });
});

describe('the Kotlin source', () => {
  // Destroying one recognizer disconnects every other one.
  it('calls createOnDeviceSpeechRecognizer only in RecognizerConnection.kt', () => {
    const kotlinPaths = listFiles('modules/audio-engine/android/src', /\.kt$/);

    expect(
      findFilesContaining(kotlinPaths, /createOnDeviceSpeechRecognizer\(/),
    ).toEqual([expect.stringMatching(/\/RecognizerConnection\.kt$/)]);
  });
});

describe('the Android project', () => {
  it.each([
    'android.speech.RecognitionService',
    'android.intent.action.TTS_SERVICE',
  ])('declares a package query for %s', name => {
    expect(
      readAndroidXml(ENGINE_MANIFEST).manifest.queries.intent,
    ).toContainEqual({ action: { name } });
  });

  it('sets minSdkVersion to 33', () => {
    expect(readText('android/build.gradle')).toContain('minSdkVersion = 33');
  });

  it('declares no screenOrientation', () => {
    expect(
      readAndroidXml(APP_MANIFEST).manifest.application.activity,
    ).not.toHaveProperty('screenOrientation');
  });

  it('has a file for every drawable, mipmap and xml reference', () => {
    const xmlPaths = listFiles('android/app/src', /\.xml$/);
    const references = xmlPaths.flatMap(
      xmlPath => readText(xmlPath).match(/@(drawable|mipmap|xml)\/\w+/g) ?? [],
    );
    const resources = xmlPaths.map(xmlPath =>
      xmlPath.replace(/.*\/res\/([a-z]+)[^/]*\/(\w+)\.xml/, '@$1/$2'),
    );

    expect(references).not.toHaveLength(0);
    expect(resources).toEqual(expect.arrayContaining(references));
  });
});
