import { act, render } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useGlobeRotation } from './use-globe-rotation';
import { INITIAL_ORIENTATION } from '../utils/globe/orientation';
import { GLOBE_RADIUS } from '../utils/globe/projection';

const GlobeStub = ({ ref }) => {
  const rotation = useGlobeRotation(180);
  useImperativeHandle(ref, () => rotation);
  return (
    <GestureDetector gesture={rotation.gesture}>
      <View />
    </GestureDetector>
  );
};

/** Returns the globe's view after the gesture and all of its animations. */
const performGesture = (testId, events) => {
  const ref = { current: null };
  render(<GlobeStub ref={ref} />);
  fireGestureHandler(getByGestureTestId(testId), events);
  act(() => jest.advanceTimersByTime(5000));
  return ref.current.view.get();
};

const toDegrees = (sine) => (Math.asin(sine) * 180) / Math.PI;

describe('useGlobeRotation', () => {
  it('keeps turning after a flick', () => {
    const actual = performGesture('globe-pan', [{}, { translationX: 0, velocityX: -500 }]);

    expect(toDegrees(actual.sinLng)).toBeGreaterThan(INITIAL_ORIENTATION.lng + 10);
  });

  it('stops short of the pole', () => {
    const actual = performGesture('globe-pan', [
      {},
      { translationY: 0 },
      { translationY: 900, velocityY: 0 },
    ]);

    expect(toDegrees(actual.sinLat)).toBeCloseTo(75);
  });

  it('zooms by a pinch', () => {
    const actual = performGesture('globe-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 3 }]);

    expect(actual.radius).toBeCloseTo(3 * GLOBE_RADIUS);
  });
});
