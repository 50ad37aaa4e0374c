import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { CropFrame } from './crop-frame';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { usePanZoom } from '../../hooks/use-pan-zoom';
import { usePhotoCrop } from '../../hooks/use-photo-crop';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { fitSize, getCoverSize, getCropRectangle, IDENTITY_TRANSFORM } from '../../utils/crop-geometry';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Notice } from '../ui/notice';
import { ScreenFooter } from '../ui/screen-footer';
import { SegmentedControl } from '../ui/segmented-control';

const ASPECT_RATIOS = { original: undefined, square: 1, wide: 4 / 3 };
const ZOOM_STEP = 1.3;

/** Crops the image at `uri`: the user moves and zooms it behind a fixed frame. */
export const CropEditor = ({ uri, onCropped, onSkip }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const [stage, setStage] = useState({ width: windowSize.width, height: windowSize.height / 2 });
  const [shape, setShape] = useState('original');
  const { photo, hasFailed, isCropping, rotatePhoto, applyCrop } = usePhotoCrop(uri, onCropped);

  const photoRatio = photo ? photo.width / photo.height : 1;
  const frame = fitSize(ASPECT_RATIOS[shape] ?? photoRatio, {
    width: stage.width - 2 * SCREEN_MARGIN,
    height: stage.height - 2 * SCREEN_MARGIN,
  });
  const content = getCoverSize(photoRatio, frame);
  const { gesture, animatedStyle, transform, zoomBy } = usePanZoom(content, frame);

  const changeShape = (value) => {
    transform.set(IDENTITY_TRANSFORM);
    setShape(value);
  };
  const rotate = () => {
    transform.set(IDENTITY_TRANSFORM);
    rotatePhoto();
  };
  const tool = { variant: 'muted', isDisabled: !photo || isCropping };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          testID="crop-stage"
          style={styles.stage}
          onLayout={(event) => setStage(event.nativeEvent.layout)}
        >
          {photo && (
            <>
              <Animated.View style={[styles.photo, content, animatedStyle]}>
                <Image source={photo.uri} allowDownscaling={false} cachePolicy="none" style={content} />
              </Animated.View>
              <CropFrame size={frame} margin={Math.max(stage.width, stage.height) / 2} />
            </>
          )}
          {!photo && hasFailed && <Icon name="image-outline" size={56} color="borderStrong" />}
          {!photo && !hasFailed && <ActivityIndicator size="large" color={colors.onCover} />}
        </View>
      </GestureDetector>
      <ScreenFooter>
        {hasFailed && <Notice tone="error" message={t('review.crop.failed')} />}
        <SegmentedControl
          value={shape}
          options={Object.keys(ASPECT_RATIOS).map((value) => ({
            value,
            label: t(`review.crop.shape.${value}`),
          }))}
          onChange={changeShape}
        />
        <View style={styles.tools}>
          <IconButton
            icon="remove"
            label={t('review.crop.zoomOut')}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
            {...tool}
          />
          <IconButton
            icon="add"
            label={t('review.crop.zoomIn')}
            onPress={() => zoomBy(ZOOM_STEP)}
            {...tool}
          />
          <IconButton icon="refresh" label={t('review.crop.rotate')} onPress={rotate} {...tool} />
        </View>
        <View style={styles.actions}>
          <Button variant="outline" label={t('review.crop.skip')} onPress={onSkip} />
          <Button
            label={t('review.crop.confirm')}
            isDisabled={!photo}
            isLoading={isCropping}
            style={styles.confirm}
            onPress={() => applyCrop(getCropRectangle(photo, frame, transform.get()))}
          />
        </View>
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { position: 'absolute', pointerEvents: 'none' },
  tools: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  confirm: { flex: 1 },
});
