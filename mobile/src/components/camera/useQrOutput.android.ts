import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrListeners } from './cameraView';

const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export const useQrOutput = ({
  onPayload,
  onError,
}: QrListeners): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: (codes) =>
      codes.forEach((code) => onPayload(code.rawValue ?? '')),
    onError,
  });
