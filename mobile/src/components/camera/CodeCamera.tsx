import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  type CameraDevice,
  type TorchMode,
} from 'react-native-vision-camera';
import type { CameraFeedProps, CodeCameraProps } from './cameraView';
import { useQrOutput } from './useQrOutput';

const CameraFeed = ({
  device,
  onStarted,
  onPayload,
  children,
}: CameraFeedProps & { device: CameraDevice }): ReactNode => {
  const [failed, setFailed] = useState(false);
  // Unset at first, as a camera that has yet to start can refuse even "off".
  const [torchMode, setTorchMode] = useState<TorchMode>();
  const fail = (): void => {
    setFailed(true);
    setTorchMode(undefined);
  };
  const output = useQrOutput({ onPayload, onError: fail });

  if (failed) {
    return children({ obstacle: 'failed', retry: () => setFailed(false) });
  }
  const on = torchMode === 'on';
  return children({
    torch: device.hasTorch
      ? { on, toggle: () => setTorchMode(on ? 'off' : 'on') }
      : undefined,
    picture: (
      <Camera
        isActive
        device={device}
        outputs={[output]}
        torchMode={torchMode}
        // The default source reads the motion sensors.
        orientationSource="interface"
        // Lets Android round the picture's corners and scroll it.
        implementationMode="compatible"
        enableNativeTapToFocusGesture
        onStarted={onStarted}
        onError={fail}
        style={StyleSheet.absoluteFill}
      />
    ),
  });
};

export const CodeCamera = ({ active, ...feed }: CodeCameraProps): ReactNode => {
  const device = useCameraDevice('back');
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  const asked = useRef(false);
  // After a first refusal, Android still reports the permission as undecided.
  const [answered, setAnswered] = useState(false);

  const shouldAsk = active && canRequestPermission && device !== undefined;
  useEffect(() => {
    if (!shouldAsk || asked.current) return;
    asked.current = true;
    const finish = (): void => setAnswered(true);
    requestPermission().then(finish, finish);
  }, [shouldAsk, requestPermission]);

  if (!device) return feed.children({ obstacle: 'missing' });
  if (!hasPermission) {
    const undecided = canRequestPermission && !answered;
    return feed.children({ obstacle: undecided ? 'unasked' : 'denied' });
  }
  return active ? <CameraFeed device={device} {...feed} /> : feed.children({});
};
