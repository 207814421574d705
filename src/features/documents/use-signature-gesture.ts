import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { extendStroke, SIGNATURE_WIDTH, startStroke } from './signature-path';

interface SignatureGesture {
  gesture: PanGesture;
  /** `value` with the stroke that is being drawn. */
  path: string;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Records strokes, and calls `onChange` once at the end of each so that the form does not render for every point. */
export function useSignatureGesture(value: string, onChange: (path: string) => void): SignatureGesture {
  const [padWidth, setPadWidth] = useState(SIGNATURE_WIDTH);
  const [draftPath, setDraftPath] = useState<string | null>(null);
  // Several touch events can arrive between two renders.
  const latestPath = useRef(value);

  function updateDraft(path: string): void {
    latestPath.current = path;
    setDraftPath(path);
  }

  /* eslint-disable react-hooks/refs -- the builder stores these callbacks and calls them on touch events */
  const gesture = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    // Activating on the first movement keeps the surrounding sheet from scrolling.
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => updateDraft(startStroke(value, touch, padWidth)))
    .onUpdate((touch) => updateDraft(extendStroke(latestPath.current, touch, padWidth)))
    .onFinalize(() => {
      onChange(latestPath.current);
      setDraftPath(null);
    });
  /* eslint-enable react-hooks/refs */

  return { gesture, path: draftPath ?? value, onLayout: (event) => setPadWidth(event.nativeEvent.layout.width) };
}
