import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { FLIGHT_DURATION_MS } from '../../utils/map/camera';

const IDLE_DELAY_MS = 120;

const interpolateCamera = (from, to, fraction) =>
  Object.fromEntries(Object.keys(to).map((key) => [key, from[key] + (to[key] - from[key]) * fraction]));

/** Returns the displayed camera, which flies to each new `target`, and its setter for gestures. */
export const usePreviewCamera = (target, onCameraIdle) => {
  const duration = useReducedMotion() ? 1 : FLIGHT_DURATION_MS;
  const [camera, setCamera] = useState(target);
  const [idleCamera, setIdleCamera] = useState(target);
  const frameId = useRef(0);

  const startFlight = useEffectEvent((to) => {
    const startTime = performance.now();
    const drawFrame = () => {
      const progress = Math.min((performance.now() - startTime) / duration, 1);
      setCamera(progress < 1 ? interpolateCamera(camera, to, 1 - (1 - progress) ** 3) : to);
      frameId.current = progress < 1 ? requestAnimationFrame(drawFrame) : 0;
    };
    frameId.current = requestAnimationFrame(drawFrame);
  });
  useEffect(() => {
    startFlight(target);
    return () => cancelAnimationFrame(frameId.current);
  }, [target]);

  const reportIdle = useEffectEvent(() => {
    if (frameId.current) return;
    setIdleCamera(camera);
    onCameraIdle?.(camera);
  });
  useEffect(() => {
    const timer = setTimeout(reportIdle, IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  return { camera, setCamera, isMoving: camera !== idleCamera };
};
