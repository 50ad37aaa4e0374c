import { StyleSheet, View } from 'react-native';

import { LanguageCard } from '../../components/onboarding/language-card';
import { OnboardingLayout } from '../../components/onboarding/onboarding-layout';
import { Wordmark } from '../../components/onboarding/wordmark';
import { Button } from '../../components/ui/button';
import { Text } from '../../components/ui/text';
import { LANGUAGES } from '../../constants/languages';
import { SPACING } from '../../constants/theme';
import { useAppStore } from '../../hooks/use-runtime';
import { useTranslation } from '../../hooks/use-translation';

export const LanguageScreen = ({ navigation }) => {
  const { t, language } = useTranslation();
  const setLanguage = useAppStore('settings', (settings) => settings.setLanguage);

  return (
    <OnboardingLayout
      hero={<Wordmark />}
      title={t('onboarding.language.title')}
      actions={
        <Button label={t('onboarding.continue')} onPress={() => navigation.navigate('OnboardingLocation')} />
      }
    >
      <View role="radiogroup" aria-label={t('onboarding.language.title')} style={styles.options}>
        {LANGUAGES.map((option) => (
          <LanguageCard
            key={option.code}
            option={option}
            isSelected={option.code === language}
            onPress={() => setLanguage(option.code)}
          />
        ))}
      </View>
      <Text variant="detail" color="textSecondary">
        {t('onboarding.language.hint')}
      </Text>
    </OnboardingLayout>
  );
};

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
});
