import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { CONTROL_HEIGHT, SCREEN_MARGIN, SPACING } from '../../constants/theme';

/** A row of a menu or a sheet. A pressable row ends in a chevron unless `trailing` replaces it. */
export const ListRow = ({
  icon,
  leading,
  title,
  subtitle,
  trailing,
  isDanger,
  isVerbatim,
  style,
  ...props
}) => {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} size={22} color={isDanger ? 'errorText' : 'textSecondary'} /> : leading}
      <View style={styles.texts}>
        <Text color={isDanger ? 'errorText' : 'text'} isVerbatim={isVerbatim}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT + SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
