import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { useTheme } from '../../hooks/use-theme';

/** An empty, error or offline state. `action` and `secondaryAction` are Button props. */
export const StateView = ({ icon, title, message, action, secondaryAction, tone = 'success', style }) => {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.state, style]}>
      {icon && (
        <View style={styles.emblem}>
          <View style={[styles.diamond, styles.outerDiamond, { borderColor: colors[background] }]} />
          <View style={[styles.diamond, styles.innerDiamond, { backgroundColor: colors[background] }]} />
          <Icon name={icon} size={32} color={foreground} />
        </View>
      )}
      <Text variant="subheading" role="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="detail" color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  emblem: { width: 112, height: 112, alignItems: 'center', justifyContent: 'center' },
  diamond: { position: 'absolute', transform: [{ rotate: '45deg' }] },
  outerDiamond: { width: 82, height: 82, borderWidth: 2, borderRadius: RADIUS.card + 6 },
  innerDiamond: { width: 66, height: 66, borderRadius: RADIUS.card },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.md, minWidth: 180 },
});
