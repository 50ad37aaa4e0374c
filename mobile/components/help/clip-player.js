import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipPoster } from './clip-poster';
import { ClipVideo } from './clip-video';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useMediaSource } from '../../hooks/use-media-source';
import { useTranslation } from '../../hooks/use-translation';
import { formatDuration, getClipMediaKey } from '../../utils/clips';
import { joinDetails } from '../../utils/names';
import { Notice } from '../ui/notice';
import { Touchable } from '../ui/touchable';

/** Shows the poster until it is tapped, and again after the clip ends or fails. */
export const ClipPlayer = ({ clip }) => {
  const { t, language } = useTranslation();
  const { uri } = useMediaSource(getClipMediaKey(clip, language), 'full');
  const [state, setState] = useState('poster');

  return (
    <View style={styles.player}>
      <View style={styles.stage}>
        {state === 'video' ? (
          <ClipVideo
            uri={uri}
            durationSec={clip.durationSec}
            onEnd={() => setState('poster')}
            onError={() => setState('failed')}
          />
        ) : (
          <Touchable aria-label={t('help.play')} style={styles.fill} onPress={() => setState('video')}>
            <ClipPoster clip={clip} contentFit="contain" style={styles.fill} />
          </Touchable>
        )}
      </View>
      {state === 'failed' ? (
        <Notice tone="error" message={t('help.playFailed')} />
      ) : (
        <Notice
          icon="volume-mute-outline"
          message={joinDetails(formatDuration(clip.durationSec), t('help.mutedNote'))}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  player: { flex: 1, gap: SPACING.md, padding: SCREEN_MARGIN },
  stage: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  fill: { flex: 1 },
});
