import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PrivatePhoto } from './private-photo';
import { SPACING } from '../../constants/theme';
import { usePanZoom } from '../../hooks/use-pan-zoom';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { fitSize } from '../../utils/crop-geometry';
import { Button } from '../ui/button';
import { Photo } from '../ui/photo';

/**
 * One page of the photo viewer. It shows the thumbnail at once, and loads the full photo only
 * while `isCurrent`, to save data.
 */
export const ZoomablePhoto = ({ mediaKey, size, isPrivate, isCurrent, isZoomed, onZoomChange }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(size.width / size.height);
  const [status, setStatus] = useState('loading');
  const { gesture, animatedStyle, transform } = usePanZoom(fitSize(aspectRatio, size), size, {
    isPanEnabled: isZoomed,
  });
  useAnimatedReaction(
    () => transform.get().zoom > 1,
    (current, previous) => {
      if (previous !== null && current !== previous) scheduleOnRN(onZoomChange, current);
    },
  );

  const Layer = isPrivate ? PrivatePhoto : Photo;
  const layer = {
    mediaKey,
    contentFit: 'contain',
    style: [StyleSheet.absoluteFill, { backgroundColor: colors.transparent }],
  };
  return (
    <View style={[styles.page, size]}>
      <GestureDetector gesture={gesture}>
        <View style={size}>
          <Animated.View style={[styles.layers, animatedStyle]}>
            <Layer {...layer} onLoad={({ source }) => setAspectRatio(source.width / source.height)} />
            {isCurrent && status !== 'failed' && (
              <Layer
                {...layer}
                size="full"
                allowDownscaling={false}
                onLoad={() => setStatus('loaded')}
                onError={() => setStatus('failed')}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.status}>
        {isCurrent && status === 'loading' && <ActivityIndicator color={colors.onCover} />}
        {status === 'failed' && (
          <Button
            variant="outline"
            size="small"
            icon="refresh"
            label={t('review.photo.reload')}
            onPress={() => setStatus('loading')}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  layers: { flex: 1, pointerEvents: 'none' },
  status: { position: 'absolute', bottom: SPACING.lg, alignSelf: 'center' },
});
