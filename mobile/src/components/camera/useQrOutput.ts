import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrListeners } from './cameraView';

const TYPES: ScannedObjectType[] = ['qr'];

/** iOS reads the codes itself, and reports its failures through the camera. */
export const useQrOutput = ({ onPayload }: QrListeners): CameraOutput =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned: (objects) =>
      objects
        .filter(isScannedCode)
        .forEach((code) => onPayload(code.value ?? '')),
  });
