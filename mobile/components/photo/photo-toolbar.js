import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

/** The top bar of a screen that shows a photo on black. */
export const PhotoToolbar = ({ title, subtitle, onClose }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.toolbar, { paddingTop: insets.top + SPACING.xs }]}>
      <StatusBar style="light" />
      <IconButton icon="close" size={26} color="onCover" label={t('common.close')} onPress={onClose} />
      <View style={styles.titles}>
        <Text variant="bodyStrong" color="onCover" align="center" role="heading" aria-live="polite">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="onCover" align="center">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  titles: { flex: 1, paddingRight: MIN_TOUCH_SIZE },
});
