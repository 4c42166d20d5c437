import { CameraView } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCameraPermission } from './use-camera-permission.ts';

export interface QrScannerProps {
  /** Called many times a second for as long as a code is in view. */
  onScan: (text: string) => void;
  /** Shown in place of the camera when it is denied or will not start. */
  whenUnavailable: ReactNode;
}

export function PhoneQrScanner({ onScan, whenUnavailable }: QrScannerProps): ReactNode {
  const granted = useCameraPermission();
  const [broken, setBroken] = useState(false);
  if (granted === null) return null;
  if (!granted || broken) return whenUnavailable;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onMountError={() => setBroken(true)}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
