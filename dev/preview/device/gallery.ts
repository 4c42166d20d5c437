import type { Capture, Gallery } from '../../../apps/mobile/src/device/gallery.ts';

/** The browser's file dialog stands for the gallery. */
export const browserGallery: Gallery = {
  async pick(kinds) {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    input.accept = kinds.map((kind) => (kind === 'video' ? 'video/*' : 'image/*')).join();
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    return Promise.all(Array.from(input.files ?? [], toCapture));
  },
  recover: async () => [],
};

async function toCapture(file: File): Promise<Capture> {
  const uri = URL.createObjectURL(file);
  if (!file.type.startsWith('video/')) return { kind: 'photo', uri, durationSec: null };
  const video = document.createElement('video');
  await new Promise((resolve) => {
    video.onloadedmetadata = video.onerror = resolve;
    video.src = uri;
  });
  return { kind: 'video', uri, durationSec: video.duration || 0 };
}
