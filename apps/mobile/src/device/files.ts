import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** The app's own lasting files. Paths are relative, because iOS moves the folder with each update. */
export interface Files {
  freeBytes(): number;
  /** Moves a temporary file, such as the camera's, to where the system will not clear it. */
  keep(uri: string, path: string): Promise<{ sizeBytes: number; sha256: string }>;
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  copy(fromPath: string, toPath: string): Promise<void>;
  read(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** An address to show the file from, good until the app closes. Null if there is no such file. */
  uriOf(path: string): Promise<string | null>;
  erase(path: string): void;
  eraseFolder(path: string): void;
}

export const phoneFiles: Files = {
  freeBytes: () => Paths.availableDiskSpace,
  async keep(uri, path) {
    const file = placeFor(path);
    await new File(uri).move(file);
    return { sizeBytes: file.size, sha256: await file.digest('SHA-256') };
  },
  async write(path, bytes) {
    // Under another name first, so that an app killed halfway leaves no half picture.
    const partial = placeFor(`${path}.part`);
    await partial.write(bytes);
    await partial.move(fileAt(path), { overwrite: true });
  },
  copy: (fromPath, toPath) => fileAt(fromPath).copy(placeFor(toPath), { overwrite: true }),
  async read(path, offset, length) {
    // `File.slice` would load the whole video.
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async uriOf(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },
  erase(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  eraseFolder(path) {
    const folder = new Directory(Paths.document, path);
    if (folder.exists) folder.delete();
  },
};

function fileAt(path: string): File {
  return new File(Paths.document, path);
}

function placeFor(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
