import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { CodeCameraProps } from '@/components/camera/cameraView';
import { onForegroundChange } from '@/services/deviceEvents';

import { createSightings } from './sightings';
import { useCodeLookup, type Lookup } from './useCodeLookup';

export interface CodeEntry {
  text: string;
  lookup: Lookup | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

interface Scanner {
  camera: Omit<CodeCameraProps, 'children'>;
  scanned: Lookup | null;
  entry: CodeEntry;
}

/** iOS calls an app "inactive" while it asks for the camera: that is still in front. */
const isInFront = (): boolean => AppState.currentState !== 'background';

export const useScanner = (): Scanner => {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(onForegroundChange, isInFront);
  const { lookup, lookUp, dismiss } = useCodeLookup();
  const [sightings] = useState(createSightings);
  const [text, setText] = useState('');
  const typed = lookup?.source === 'field' ? lookup : null;

  return {
    camera: {
      active: focused && inFront,
      // Back from a stop, its sticker may still be in view and must not open it again.
      onStarted:
        lookup?.status === 'opened' ? sightings.resume : sightings.forget,
      onPayload: (payload) => {
        // Frames still arrive while the stop's screen slides in.
        if (sightings.isNew(payload) && navigation.isFocused()) {
          void lookUp(payload, 'camera');
        }
      },
    },
    scanned: typed ? null : lookup,
    entry: {
      text,
      lookup: typed,
      onChangeText: (changed) => {
        setText(changed);
        if (typed) dismiss();
      },
      onSubmit: () => void lookUp(text, 'field'),
    },
  };
};
