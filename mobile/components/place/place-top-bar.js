import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { usePlaceActions } from '../../hooks/use-place-actions';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { SaveButton } from '../saved/save-button';
import { IconButton } from '../ui/icon-button';
import { OfflineBanner } from '../ui/offline-banner';
import { Text } from '../ui/text';

/** Floats over the cover. With `isSolid`, once the cover has scrolled away, it is a bar with the name. */
export const PlaceTopBar = ({ place, isSolid }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const { t, language } = useTranslation();
  const { sharePlace } = usePlaceActions(place);
  const variant = isSolid ? 'plain' : 'cover';

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top },
        isSolid && [styles.solid, { backgroundColor: colors.surface, borderColor: colors.border }],
      ]}
    >
      {isFocused && !isSolid && <StatusBar style="light" />}
      {!isSolid && Boolean(place.coverKey) && (
        <View style={[styles.statusBarShade, { height: insets.top, backgroundColor: colors.coverControl }]} />
      )}
      <OfflineBanner />
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          variant={variant}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Text variant="subheading" numberOfLines={1} aria-hidden style={styles.title}>
          {isSolid && getName(place, language)}
        </Text>
        <IconButton icon="share-outline" variant={variant} label={t('place.share')} onPress={sharePlace} />
        <SaveButton place={place} variant={variant} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  // Keeps the white status bar legible on a bright photo.
  statusBarShade: { position: 'absolute', top: 0, left: 0, right: 0 },
  solid: { borderBottomWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
