import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { SPACING } from '../../constants/theme';

// Leaves room for the hint or the error below a field.
const MARGIN_BELOW_INPUT = SPACING.xxxl;

/**
 * A ScrollView inside a KeyboardAvoidingView, which scrolls the focused input into view once the keyboard
 * has shortened it. Android does so by itself, and iOS does not.
 */
export const FormScroll = (props) => {
  const scrollRef = useRef(null);
  const viewport = useRef({ offset: 0, height: Infinity });

  useEffect(() => {
    const revealInput = (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + MARGIN_BELOW_INPUT - viewport.current.height);
      if (offset > viewport.current.offset) scrollRef.current?.scrollTo({ y: offset });
    };
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The measurement fails for an input outside this ScrollView.
      const ignoreFailure = () => {};
      const content = scrollRef.current.getInnerViewRef();
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, revealInput, ignoreFailure);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
};
