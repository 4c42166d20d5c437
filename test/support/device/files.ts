import { hash, randomUUID } from 'node:crypto';
import type { Files } from '../../../apps/mobile/src/device/files.ts';
import type { Capture } from '../../../apps/mobile/src/device/gallery.ts';
import type { SampleFile } from '../media.ts';

export class TestFiles implements Files {
  readonly kept = new Map<string, Uint8Array>();
  #temporary = new Map<string, Uint8Array>();

  /** Makes a temporary file of a sample, as the camera and the gallery would. */
  capture({ bytes, declaration: { kind, durationSec } }: SampleFile): Capture {
    const uri = `file:///cache/${randomUUID()}`;
    this.#temporary.set(uri, bytes);
    return { kind, uri, durationSec };
  }

  freeBytes = () => Infinity;

  async keep(uri, path) {
    const bytes = this.#temporary.get(uri);
    this.kept.set(path, bytes);
    return { sizeBytes: bytes.length, sha256: hash('sha256', bytes) };
  }

  async write(path, bytes) {
    this.kept.set(path, bytes);
  }

  async copy(fromPath, toPath) {
    this.kept.set(toPath, this.kept.get(fromPath));
  }

  async read(path, offset, length) {
    return new Uint8Array(this.kept.get(path).subarray(offset, offset + length));
  }

  async uriOf(path) {
    return this.kept.has(path) ? `file:///documents/${path}` : null;
  }

  erase(path) {
    this.kept.delete(path);
  }

  eraseFolder(folder) {
    for (const path of this.kept.keys()) if (path.startsWith(`${folder}/`)) this.erase(path);
  }
}
