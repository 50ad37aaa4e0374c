import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` and the screen is focused, Android's back button calls `onBack` instead of navigating. */
export const useAndroidBack = (isEnabled, onBack) => {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isActive]);
};
