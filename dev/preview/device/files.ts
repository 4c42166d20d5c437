import type { Files } from '../../../apps/mobile/src/device/files.ts';

/** Kept in the browser's Cache Storage, which outlasts a reload. */
const opened = caches.open('files');

export const browserFiles: Files = {
  freeBytes: () => Infinity,
  async keep(uri, path) {
    const file = await (await fetch(uri)).blob();
    await store(path, file);
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()));
    const sha256 = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    return { sizeBytes: file.size, sha256 };
  },
  write: (path, bytes) => store(path, new Blob([bytes])),
  copy: async (fromPath, toPath) => store(toPath, await load(fromPath)),
  async read(path, offset, length) {
    const part = (await load(path)).slice(offset, offset + length);
    return new Uint8Array(await part.arrayBuffer());
  },
  uriOf: (path) => load(path).then(URL.createObjectURL, () => null),
  erase: async (path) => (await opened).delete(`/${path}`),
  async eraseFolder(path) {
    const files = await opened;
    for (const key of await files.keys()) {
      if (new URL(key.url).pathname.startsWith(`/${path}/`)) await files.delete(key);
    }
  },
};

async function store(path: string, file: Blob): Promise<void> {
  await (await opened).put(`/${path}`, new Response(file));
}

async function load(path: string): Promise<Blob> {
  const stored = await (await opened).match(`/${path}`);
  if (!stored) throw new Error(`There is no file ${path}.`);
  return stored.blob();
}
