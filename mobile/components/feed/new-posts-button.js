import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { RADIUS, SHADOW, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';

const ENTERING = FadeInDown.duration(200);

/** Floats above the feed, so that its arrival moves no post. */
export const NewPostsButton = ({ count, isLoading, onPress }) => {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.overlay}>
      {count > 0 && (
        <Animated.View entering={ENTERING}>
          <Button
            size="small"
            icon="arrow-up"
            label={t('feed.newPosts', { count })}
            isLoading={isLoading}
            style={styles.button}
            onPress={onPress}
          />
        </Animated.View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: SPACING.lg,
    right: 0,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  button: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.pill, ...SHADOW },
});
