import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Ways of handing something to the rest of the phone. */
export interface OtherApps {
  /** Rejects when no app takes the address, such as `mailto:` with no mail app. */
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
  copy(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Opens the share sheet, which also offers to save the file. */
  shareFile(file: SharedFile): Promise<void>;
  /** The same, for one of the app's own files. */
  shareKeptFile(uri: string, mimeType: string): Promise<void>;
  /** Erases the copies that were made for the share sheet. */
  forgetSharedFiles(): void;
}

const sharedFiles = new Directory(Paths.cache, 'shared');

export const phoneOtherApps: OtherApps = {
  open: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  async copy(text) {
    await setStringAsync(text);
  },
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, bytes }) {
    sharedFiles.create({ idempotent: true });
    const file = new File(sharedFiles, name);
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  shareKeptFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  forgetSharedFiles() {
    if (sharedFiles.exists) sharedFiles.delete();
  },
};
