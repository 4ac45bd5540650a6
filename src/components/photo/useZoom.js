// Pinch, drag and double-tap zoom for a view that fills the window.
import { useRef, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

const MAX_SCALE = 5;
const TOGGLED_SCALE = 2.5;

const clampValue = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));

export const useZoom = () => {
  const { width, height } = useWindowDimensions();
  const zoom = useRef({ scale: 1, x: 0, y: 0 }).current;
  const [animatedScale] = useState(() => new Animated.Value(1));
  const [animatedOffset] = useState(() => new Animated.ValueXY());
  const [isZoomed, setIsZoomed] = useState(false);

  // The offset is limited to the part of the enlarged view that lies outside the window.
  const updateZoom = ({ scale = zoom.scale, x = zoom.x, y = zoom.y }) => {
    zoom.scale = clampValue(scale, 1, MAX_SCALE);
    const overflow = (zoom.scale - 1) / 2;
    zoom.x = clampValue(x, -overflow * width, overflow * width);
    zoom.y = clampValue(y, -overflow * height, overflow * height);
    animatedScale.setValue(zoom.scale);
    animatedOffset.setValue(zoom);
    setIsZoomed(zoom.scale > 1);
  };

  const toggleZoom = () => updateZoom({ scale: zoom.scale > 1 ? 1 : TOGGLED_SCALE });

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      testID: 'photo-pinch',
      onUpdate: event => updateZoom({ scale: zoom.scale * event.scaleChange }),
    }),
    usePanGesture({
      testID: 'photo-pan',
      onUpdate: event => updateZoom({ x: zoom.x + event.changeX, y: zoom.y + event.changeY }),
    }),
    useTapGesture({ testID: 'photo-double-tap', numberOfTaps: 2, onActivate: toggleZoom }),
  );

  const transform = [...animatedOffset.getTranslateTransform(), { scale: animatedScale }];
  return { gesture, transform, isZoomed, toggleZoom };
};
