import { useEffect, useState } from 'react';
import type { CameraObstacle } from './cameraView';

const BACK_CAMERA: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: { ideal: 1280 } },
};

const OBSTACLES: Record<string, CameraObstacle | undefined> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  NotSupportedError: 'missing',
  // Some embedded browsers have no `mediaDevices` at all.
  TypeError: 'missing',
};

interface Outcome {
  stream?: MediaStream;
  obstacle?: CameraObstacle;
}

const openCamera = async (): Promise<Outcome> => {
  try {
    return { stream: await navigator.mediaDevices.getUserMedia(BACK_CAMERA) };
  } catch (error) {
    const name = error instanceof Error ? error.name : '';
    return { obstacle: OBSTACLES[name] ?? 'failed' };
  }
};

/** Holds the browser's camera while the caller is mounted. Empty until the browser answers. */
export const useCameraStream = (): Outcome => {
  const [outcome, setOutcome] = useState<Outcome>({});

  useEffect(() => {
    let wanted = true;
    const opening = openCamera();
    void opening.then((opened) => {
      if (!wanted) return;
      setOutcome(opened);
      for (const track of opened.stream?.getTracks() ?? []) {
        track.onended = () => setOutcome({ obstacle: 'failed' });
      }
    });
    return () => {
      wanted = false;
      void opening.then(({ stream }) =>
        stream?.getTracks().forEach((track) => track.stop()),
      );
    };
  }, []);

  return outcome;
};
