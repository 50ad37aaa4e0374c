import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoToolbar } from '../../components/photo/photo-toolbar';
import { ZoomablePhoto } from '../../components/photo/zoomable-photo';
import { IconButton } from '../../components/ui/icon-button';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';

export const PhotoViewerScreen = ({ navigation, route }) => {
  const { photoKeys, initialIndex = 0, isPrivate = false } = route.params;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const [size, setSize] = useState(null);
  const [index, setIndex] = useState(initialIndex);
  const [zoomedKeys, setZoomedKeys] = useState({});

  const measurePages = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });
  const trackPage = ({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / size.width));
  const showPage = (pageIndex) => listRef.current.scrollToIndex({ index: pageIndex, animated: false });
  const renderPage = ({ item: key }) => (
    <ZoomablePhoto
      mediaKey={key}
      size={size}
      isPrivate={isPrivate}
      isCurrent={key === photoKeys[index]}
      isZoomed={Boolean(zoomedKeys[key])}
      onZoomChange={(isZoomed) => setZoomedKeys((previous) => ({ ...previous, [key]: isZoomed }))}
    />
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.black, paddingBottom: insets.bottom }]}>
      <PhotoToolbar
        title={
          photoKeys.length > 1
            ? t('review.photo.position', { position: index + 1, total: photoKeys.length })
            : t('review.photo.single')
        }
        onClose={() => navigation.goBack()}
      />
      <View style={styles.pages} onLayout={measurePages}>
        {size && (
          <FlatList
            key={size.width}
            ref={listRef}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            scrollEnabled={!zoomedKeys[photoKeys[index]]}
            scrollEventThrottle={16}
            data={photoKeys}
            keyExtractor={(key) => key}
            initialScrollIndex={index}
            getItemLayout={(_, pageIndex) => ({
              length: size.width,
              offset: size.width * pageIndex,
              index: pageIndex,
            })}
            renderItem={renderPage}
            onScroll={trackPage}
          />
        )}
      </View>
      {photoKeys.length > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-back"
            color="onCover"
            label={t('review.photo.previous')}
            isDisabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
          <View aria-hidden style={styles.dots}>
            {photoKeys.map((key) => (
              <View
                key={key}
                style={[
                  styles.dot,
                  { backgroundColor: colors.onCover },
                  key !== photoKeys[index] && styles.otherDot,
                ]}
              />
            ))}
          </View>
          <IconButton
            icon="chevron-forward"
            color="onCover"
            label={t('review.photo.next')}
            isDisabled={index === photoKeys.length - 1}
            onPress={() => showPage(index + 1)}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pages: { flex: 1, overflow: 'hidden' },
  controls: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  dots: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  dot: { width: 7, height: 7, transform: [{ rotate: '45deg' }] },
  otherDot: { opacity: 0.35 },
});
