import { useEffect, useState } from 'react';
import { AppState, Platform, View } from 'react-native';

const BACK_CAMERA = { id: 'back', hasTorch: true };

/** The phone's camera, as a test sets it. It follows the published hooks of both libraries. */
export const fakeCamera = {
  device: BACK_CAMERA,
  status: 'authorized',
  /** Shows the system's question, and gives the status that follows it. */
  ask: jest.fn(),
  /** The props of the camera that is running, if one is. */
  running: null,

  reset() {
    fakeCamera.device = BACK_CAMERA;
    fakeCamera.status = 'authorized';
    fakeCamera.ask = jest.fn();
  },

  /** One frame that holds these codes. */
  show(...payloads) {
    fakeCamera.running?.outputs.forEach((output) => output.read(payloads));
  },
};

const requirePlatform = (os) => {
  if (Platform.OS !== os) throw new Error(`This reader is for ${os} only.`);
};

const useCameraPermission = () => {
  const [status, setStatus] = useState(fakeCamera.status);
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'active') setStatus(fakeCamera.status);
    });
    return () => changes.remove();
  }, []);
  return {
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission: async () => {
      const answer = await fakeCamera.ask();
      Object.assign(fakeCamera, { status: answer });
      setStatus(answer);
      return answer === 'authorized';
    },
  };
};

const Camera = (props) => {
  const [onStarted] = useState(() => props.onStarted);
  useEffect(() => onStarted(), [onStarted]);
  useEffect(() => {
    fakeCamera.running = props.isActive ? props : null;
    return () => {
      fakeCamera.running = null;
    };
  });
  return <View />;
};

export const visionCamera = {
  Camera,
  useCameraPermission,
  useCameraDevice: () => fakeCamera.device,
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: ({ onObjectsScanned }) => {
    requirePlatform('ios');
    return {
      read: (payloads) =>
        onObjectsScanned(payloads.map((value) => ({ value }))),
    };
  },
};

export const barcodeScanner = {
  useBarcodeScannerOutput: ({ onBarcodeScanned }) => {
    requirePlatform('android');
    return {
      read: (payloads) =>
        onBarcodeScanned(payloads.map((rawValue) => ({ rawValue }))),
    };
  },
};
