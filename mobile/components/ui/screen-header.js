import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';

/** A tab's large title, or a pushed screen's bar with a back button. */
export const ScreenHeader = ({ title, trailing, isTab, onBack }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.header, isTab ? styles.tabHeader : [styles.bar, { borderColor: colors.border }]]}>
      {!isTab && (
        <IconButton
          icon="chevron-back"
          size={26}
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Text variant={isTab ? 'display' : 'subheading'} role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: SCREEN_MARGIN },
  tabHeader: { paddingLeft: SCREEN_MARGIN, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  bar: { paddingLeft: SPACING.xs, paddingVertical: SPACING.xs, borderBottomWidth: 1 },
  title: { flex: 1 },
});
