import type { OtherApps } from '../../../apps/mobile/src/device/other-apps.ts';

export const browserOtherApps: OtherApps = {
  open: async (url) => alert(`A phone would open ${url}`),
  openSettings: async () => alert('A phone would open its settings.'),
  copy: (text) => navigator.clipboard.writeText(text),
  shareText: async (text) => void prompt('A phone would share this:', text),
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
  },
  shareKeptFile: async (uri) => void open(uri),
  forgetSharedFiles: () => undefined,
};
