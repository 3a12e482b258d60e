import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { palettes } from '@asara/contract/palette';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { en } from '@/constants/locales/en';
import { fr } from '@/constants/locales/fr';
import { autolinking, prebuild } from './support/prebuild';

let project;
beforeAll(async () => void (project = await prebuild()), 300_000);
afterAll(() => project.remove());

const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const read = (file) => project.read(`${MAIN}/${file}`);
  const manifest = () => read('AndroidManifest.xml');

  test('asara:// links open the app, which is not backed up', () => {
    expect(manifest()).toContain('<data android:scheme="asara"/>');
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test('the app and its linked packages ask only for permissions that are used', async () => {
    const { modules } = await autolinking('resolve', 'android');
    const { dependencies } = await autolinking('react-native-config', 'android');
    const libraries = [
      ...modules.flatMap(({ projects }) => projects),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ]
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((file) => readFileSync(file, 'utf8'));
    const asked = captures(
      manifest() + libraries.join(),
      /<uses-permission\s[^>]*?android:name="(.+?)"/g,
    );
    const removed = captures(
      manifest(),
      /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g,
    );
    const kept = [...new Set(asked)].filter((name) => !removed.includes(name));

    expect(kept.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('Firebase has nothing to start from, and is switched off besides', () => {
    expect(project.has('android/app/google-services.json')).toBe(false);
    expect(
      project.read('android/build.gradle') + project.read('android/app/build.gradle'),
    ).not.toContain('google-services');
    for (const name of ['messaging_auto_init', 'analytics_collection'])
      expect(manifest()).toContain(`"firebase_${name}_enabled" android:value="false"`);
  });

  test('a Hebrew phone does not mirror the app', () => {
    expect(read('res/values/strings.xml')).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>false</);
  });

  test('the icons are there, and the splash has the colour of the page', () => {
    expect(
      captures(read('res/mipmap-anydpi-v26/ic_launcher.xml'), /<(\w+) android:drawable/g),
    ).toEqual(['background', 'foreground', 'monochrome']);
    expect(project.has(`${MAIN}/res/drawable-xxxhdpi/notification_icon.png`)).toBe(true);
    expect(read('res/values/colors.xml')).toContain(`"iconBackground">${palettes.light.blue}`);
    expect(read('res/values/colors.xml')).toContain(
      `"splashscreen_background">${palettes.light.page}`,
    );
    expect(read('res/values-night/colors.xml')).toContain(
      `"splashscreen_background">${palettes.dark.page}`,
    );
  });

  test('the widget has the receiver that the alarm names, its period, font and French', () => {
    expect(manifest()).toContain('<receiver android:name=".widget.Box" android:exported="false"');
    expect(read('java/org/asara/app/widget/Box.java')).toContain('extends RNWidgetProvider');
    expect(read('res/xml/widgetprovider_box.xml')).toContain('updatePeriodMillis="1800000"');
    expect(read('res/xml/widgetprovider_box.xml')).toContain('@string/widget_box_description');
    expect(read('res/values-b+fr/strings.xml')).toContain(
      `"widget_box_description">"${fr.widget.description}"`,
    );
    expect(project.has(`${MAIN}/assets/fonts/Sora_300Light.ttf`)).toBe(true);
  });

  test('our own modules are linked', async () => {
    const linked = JSON.stringify(await autolinking('resolve', 'android'));
    expect(linked).toContain('org.asara.midnightalarm.MidnightAlarmModule');
    expect(linked).toContain('org.asara.uptime.UptimeModule');
  });
});

describe('iOS', () => {
  const plist = () => project.read('ios/Asara/Info.plist');

  test('asara:// links open the app, which is never mirrored', () => {
    expect(plist()).toContain('<key>CFBundleURLSchemes</key><array><string>asara</string>');
    expect(plist()).toContain('<key>ExpoLocalization_supportsRTL</key><false/>');
  });

  test('only the camera and Face ID have usage descriptions', () => {
    expect(captures(plist(), /<key>(\w+UsageDescription)</g).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
    ]);
  });

  test.for(Object.entries({ en, fr }))(
    'the usage descriptions exist in %s',
    ([language, strings]) => {
      const localized = project.read(`ios/Asara/Supporting/${language}.lproj/InfoPlist.strings`);
      expect(localized).toContain(strings.lock.faceId);
      expect(localized).toContain(strings.manage.camera);
    },
  );

  test('no background mode is declared', () => {
    expect(plist()).not.toContain('UIBackgroundModes');
  });

  test('the widget extension is a target, for every iOS version that the app runs on', () => {
    const xcode = project.read('ios/Asara.xcodeproj/project.pbxproj');
    expect(xcode).toContain('com.apple.product-type.app-extension');
    expect(xcode).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org.asara.app.widget"?;/);
    expect(xcode).toContain('WidgetKit.framework');
    expect(new Set(captures(xcode, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g))).toEqual(
      new Set(['16.4']),
    );
  });

  test.for(['Asara/Asara.entitlements', '.targets/AsaraWidget/generated.entitlements'])(
    '%s holds the App Group',
    (file) => {
      expect(project.read(`ios/${file}`)).toContain(
        'application-groups</key><array><string>group.org.asara.app</string></array>',
      );
    },
  );

  test('the extension has the app’s colours and French words', () => {
    const colours = [
      ...project
        .read('targets/widget/Palette.swift')
        .matchAll(/let (\w+) = colour\(light: 0x(\w+), dark: 0x(\w+)\)/g),
    ];
    expect(colours).toHaveLength(5);
    for (const [, name, light, dark] of colours)
      expect([`#${light}`, `#${dark}`]).toEqual([palettes.light[name], palettes.dark[name]]);

    const { strings } = JSON.parse(project.read('targets/widget/Localizable.xcstrings'));
    for (const key of ['title', 'description']) {
      expect(project.read('targets/widget/BoxWidget.swift')).toContain(`("${en.widget[key]}")`);
      expect(strings[en.widget[key]].localizations.fr.stringUnit.value).toBe(fr.widget[key]);
    }
  });

  test('the clock and the shared storage are linked', async () => {
    const linked = JSON.stringify(await autolinking('resolve', 'apple'));
    expect(linked).toContain('UptimeModule');
    expect(linked).toContain('ExtensionStorageModule');
  });
});
