import { StyleSheet, View } from 'react-native';

import { LANGUAGES } from '../../constants/languages';
import { SPACING } from '../../constants/theme';
import { useChangeLanguage } from '../../hooks/use-profile';
import { useTranslation } from '../../hooks/use-translation';
import { SegmentedControl } from '../ui/segmented-control';
import { Text } from '../ui/text';

const OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name, isVerbatim: true }));

export const LanguageToggle = () => {
  const { t, language } = useTranslation();
  const changeLanguage = useChangeLanguage();
  return (
    <View style={styles.section}>
      <Text variant="subheading" role="heading">
        {t('profile.language')}
      </Text>
      <SegmentedControl options={OPTIONS} value={language} onChange={changeLanguage} />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
