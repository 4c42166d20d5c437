import { useEffect, type ReactNode } from 'react';
import type { QrScannerProps } from '../../../apps/mobile/src/device/qr-scanner.tsx';
import { Text } from '../../../apps/mobile/src/ui/index.ts';

/** Pasting a link stands for pointing the camera at its QR code. */
export function BrowserQrScanner({ onScan }: QrScannerProps): ReactNode {
  useEffect(() => {
    function scan({ clipboardData }: ClipboardEvent): void {
      const text = clipboardData?.getData('text') ?? '';
      if (text.includes('://')) onScan(text);
    }
    document.addEventListener('paste', scan);
    return () => document.removeEventListener('paste', scan);
  }, [onScan]);

  return (
    <Text colour="muted" centred>
      A phone shows its camera here. In the preview, paste the link or type the code.
    </Text>
  );
}
