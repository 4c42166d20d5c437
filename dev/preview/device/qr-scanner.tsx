import { useEffect, type ReactNode } from 'react';
import type { QrScannerProps } from '../../../apps/mobile/src/device/qr-scanner.tsx';
import { Text } from '../../../apps/mobile/src/ui/index.ts';

/** Pasting a link stands for pointing the camera at its QR code. */
export function BrowserQrScanner({ onScan }: QrScannerProps): ReactNode {
  useEffect(() => {
    function scan({ clipboardData, target }: ClipboardEvent): void {
      const text = clipboardData?.getData('text') ?? '';
      if (!(target instanceof HTMLInputElement)) onScan(text);
    }
    document.addEventListener('paste', scan);
    return () => document.removeEventListener('paste', scan);
  }, [onScan]);

  return (
    <Text colour="muted" centred>
      A phone shows its camera here. In the preview, paste what the QR code holds.
    </Text>
  );
}
