import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useTheme } from '../../hooks/use-theme';

const DEFAULT_ICONS = {
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'time-outline',
  error: 'alert-circle-outline',
};

/** An inline note or error. `children` go below the message. */
export const Notice = ({ title, message, tone = 'neutral', icon = DEFAULT_ICONS[tone], style, children }) => {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === 'error' && message);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        {Boolean(title) && <Text variant="detailStrong">{title}</Text>}
        {Boolean(message) && <Text variant="detail">{message}</Text>}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.control },
  texts: { flex: 1, gap: 2 },
});
