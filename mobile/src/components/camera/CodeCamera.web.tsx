import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import type {
  CameraFeedProps,
  CodeCameraProps,
  QrListeners,
  Torch,
} from './cameraView';
import { useBrowserPermission } from './useBrowserPermission';
import { useCameraStream } from './useCameraStream';
import { watchForCodes } from './watchForCodes';

declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

interface PictureProps extends QrListeners {
  stream: MediaStream;
  onStarted: () => void;
}

const Picture = ({ stream, ...listeners }: PictureProps): ReactNode => {
  const video = useRef<HTMLVideoElement>(null);
  const onStarted = useEffectEvent(listeners.onStarted);
  const onPayload = useEffectEvent(listeners.onPayload);
  const onError = useEffectEvent(listeners.onError);

  useEffect(() => {
    if (!video.current) return;
    const watch = new AbortController();
    const { signal } = watch;
    video.current.srcObject = stream;
    watchForCodes(video.current, { signal, onStarted, onPayload }).catch(() => {
      if (!signal.aborted) onError();
    });
    return () => watch.abort();
  }, [stream]);

  return <video ref={video} muted playsInline aria-hidden style={fill} />;
};

const useTorch = (stream: MediaStream | undefined): Torch | undefined => {
  const [on, setOn] = useState(false);
  const track = stream?.getVideoTracks()[0];
  if (!track?.getCapabilities?.().torch) return undefined;
  const toggle = (): void => {
    setOn(!on);
    track
      .applyConstraints({ advanced: [{ torch: !on }] })
      .catch(() => setOn(on));
  };
  return { on, toggle };
};

interface AttemptProps extends CameraFeedProps {
  undecided: boolean;
  retry: () => void;
}

const CameraFeed = ({
  undecided,
  retry,
  children,
  ...listeners
}: AttemptProps): ReactNode => {
  const { stream, obstacle } = useCameraStream();
  const torch = useTorch(stream);
  const [failed, setFailed] = useState(false);

  if (obstacle) return children({ obstacle, retry });
  if (failed) return children({ obstacle: 'failed', retry });
  if (!stream) return children(undecided ? { obstacle: 'unasked' } : {});
  return children({
    torch,
    picture: (
      <Picture stream={stream} onError={() => setFailed(true)} {...listeners} />
    ),
  });
};

export const CodeCamera = ({ active, ...feed }: CodeCameraProps): ReactNode => {
  const permission = useBrowserPermission();
  const [attempt, setAttempt] = useState(0);
  const retry = (): void => setAttempt(attempt + 1);

  if (permission === 'denied') {
    return feed.children({ obstacle: 'denied', retry });
  }
  if (!active) return feed.children({});
  return (
    <CameraFeed
      key={attempt}
      undecided={permission === 'prompt'}
      retry={retry}
      {...feed}
    />
  );
};

const fill: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
