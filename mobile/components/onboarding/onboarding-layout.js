import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TibebBand } from './tibeb-band';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Pattern } from '../ui/pattern';
import { Text } from '../ui/text';

/** One onboarding step. `hero` takes the height that the content leaves, and `actions` stay in view. */
export const OnboardingLayout = ({ hero, title, actions, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.hero}>
          <Pattern />
          <View style={[styles.hero, { marginTop: insets.top }]}>{hero}</View>
        </View>
        <TibebBand />
        <View style={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </View>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>{actions}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  hero: { flexGrow: 1 },
  content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: SPACING.xl },
  actions: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
