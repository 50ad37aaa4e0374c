import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';

/** Shows how much of an upload is done. `fraction` is from 0 to 1. */
export const ProgressBar = ({ fraction, style }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('review.photo.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.borderStrong }, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%' },
});
