import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatDuration } from '../../utils/clips';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

const configurePlayer = (player) => {
  player.muted = true;
  // The clip is silent, so music or a call in another app keeps playing.
  player.audioMixingMode = 'mixWithOthers';
  player.timeUpdateEventInterval = 0.5;
};

/**
 * Downloads and plays the video at `uri`, so it is mounted only after a tap.
 * The system's controls stay off, because they can turn the sound on.
 */
export const ClipVideo = ({ uri, durationSec, onEnd, onError }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const player = useVideoPlayer(uri, configurePlayer);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const [elapsedSec, setElapsedSec] = useState(0);
  const { status } = useEvent(player, 'statusChange', { status: 'loading' });

  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    setElapsedSec(Math.min(Math.floor(currentTime), durationSec)),
  );
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', (event) => event.status === 'error' && onError());

  return (
    <View style={[styles.frame, { backgroundColor: colors.black }]}>
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        contentFit="contain"
        style={styles.video}
      />
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          color="onCover"
          label={isPlaying ? t('help.pause') : t('help.play')}
          onPress={() => (isPlaying ? player.pause() : player.play())}
        />
        <Text variant="detail" color="onCover">
          {`${formatDuration(elapsedSec)} / ${formatDuration(durationSec)}`}
        </Text>
        {status === 'loading' && <ActivityIndicator color={colors.onCover} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  video: { flex: 1, width: '100%', minHeight: 0 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
});
