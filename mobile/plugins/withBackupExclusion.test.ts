import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileModsAsync } from 'expo/config-plugins';

import withBackupExclusion from './withBackupExclusion';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RULES_PATH = 'android/app/src/main/res/xml/pennant_data_extraction_rules.xml';
const APP_DELEGATE_PATH = 'ios/Pennant/AppDelegate.swift';

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application android:name=".MainApplication" android:allowBackup="true" />
</manifest>`;

const APP_DELEGATE = `class AppDelegate: ExpoAppDelegate {
  public override func application(
    _ application: UIApplication,
    didFinishLaunchingWithOptions launchOptions: [UIApplication.LaunchOptionsKey: Any]? = nil
  ) -> Bool {
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
  }
}`;

let projectRoot: string;

function writeProjectFile(filePath: string, content: string): void {
  mkdirSync(path.dirname(path.join(projectRoot, filePath)), { recursive: true });
  writeFileSync(path.join(projectRoot, filePath), content);
}

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectRoot, filePath), 'utf8');
}

async function applyPlugin(platform: 'android' | 'ios'): Promise<void> {
  const config = withBackupExclusion({ name: 'Pennant', slug: 'pennant' });
  await compileModsAsync(config, { projectRoot, platforms: [platform] });
}

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'pennant-plugin-'));
  writeProjectFile(MANIFEST_PATH, MANIFEST);
  writeProjectFile(APP_DELEGATE_PATH, APP_DELEGATE);
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

describe('on Android', () => {
  it('disables backup and references the extraction rules', async () => {
    await applyPlugin('android');

    const manifest = readProjectFile(MANIFEST_PATH);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/pennant_data_extraction_rules"');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes app storage from %s', async (section) => {
    await applyPlugin('android');

    const [, sectionRules] = readProjectFile(RULES_PATH).split(new RegExp(`</?${section}>`));
    for (const domain of ['root', 'file', 'database', 'sharedpref']) {
      expect(sectionRules).toContain(`<exclude domain="${domain}" path="." />`);
    }
  });
});

describe('on iOS', () => {
  it('excludes the documents directory inside the launch method', async () => {
    await applyPlugin('ios');

    expect(readProjectFile(APP_DELEGATE_PATH)).toMatch(
      /-> Bool \{.*\.documentDirectory.*isExcludedFromBackup = true.*return super\.application/s,
    );
  });

  it('changes nothing on a second run', async () => {
    await applyPlugin('ios');
    const firstResult = readProjectFile(APP_DELEGATE_PATH);

    await applyPlugin('ios');

    expect(readProjectFile(APP_DELEGATE_PATH)).toBe(firstResult);
  });

  it('fails when the launch method is not found', async () => {
    writeProjectFile(APP_DELEGATE_PATH, 'class AppDelegate: ExpoAppDelegate {}');

    await expect(applyPlugin('ios')).rejects.toThrow('Failed to match');
  });
});
