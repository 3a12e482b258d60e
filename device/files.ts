import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files } from '@/lib/device/files';

const GRANT_READ_URI_PERMISSION = 1;

// The cache is left out of the phone's backups.
const folder = () => new Directory(Paths.cache, 'documents');
const fileNamed = (name: string) => new File(folder(), name.replace(/[\\/:*?"<>|#%[\]{}^`]/g, '-'));

const share: Files['share'] = (name, mimeType) => shareAsync(fileNamed(name).uri, { mimeType });

export const files: Files = {
  has: (name) => fileNamed(name).exists,
  async save(name, content) {
    folder().create({ idempotent: true });
    // A write cut short must not pass for the file.
    const draft = fileNamed(`${name}.part`);
    draft.write(content);
    await draft.move(fileNamed(name), { overwrite: true });
  },
  share,
  async open(name, mimeType) {
    // iOS previews a document from its share sheet. Android's only sends, so it is the last resort.
    if (Platform.OS !== 'android') return share(name, mimeType);
    await startActivityAsync('android.intent.action.VIEW', {
      data: fileNamed(name).contentUri,
      type: mimeType,
      flags: GRANT_READ_URI_PERMISSION,
    }).catch(() => share(name, mimeType));
  },
  clear() {
    if (folder().exists) folder().delete();
  },
};
