import type { ReactNode } from 'react';

/** Why there is no picture. */
export type CameraObstacle = 'unasked' | 'denied' | 'missing' | 'failed';

export interface Torch {
  on: boolean;
  toggle: () => void;
}

type CameraView =
  | { obstacle: CameraObstacle; retry?: () => void }
  | { obstacle?: undefined; picture?: ReactNode; torch?: Torch };

export interface CameraFeedProps {
  onStarted: () => void;
  /** Called for each code in each frame. */
  onPayload: (payload: string) => void;
  children: (view: CameraView) => ReactNode;
}

export interface CodeCameraProps extends CameraFeedProps {
  /** The camera is asked for, and runs, only while this holds. */
  active: boolean;
}

export interface QrListeners extends Pick<CameraFeedProps, 'onPayload'> {
  onError: () => void;
}
