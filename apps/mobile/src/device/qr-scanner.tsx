import { CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCameraPermission } from './use-camera-permission.ts';

export interface QrScannerProps {
  /** Called many times a second for as long as a code is in view. */
  onScan: (text: string) => void;
  /** Shown in place of the camera when it may not be used. */
  whenDenied: ReactNode;
}

export function PhoneQrScanner({ onScan, whenDenied }: QrScannerProps): ReactNode {
  const granted = useCameraPermission();
  if (granted === null) return null;
  if (!granted) return whenDenied;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
