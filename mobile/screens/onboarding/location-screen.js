import { StyleSheet } from 'react-native';

import { NearbyIllustration } from '../../components/onboarding/nearby-illustration';
import { OnboardingLayout } from '../../components/onboarding/onboarding-layout';
import { Button } from '../../components/ui/button';
import { FeatureRow } from '../../components/ui/feature-row';
import { IconButton } from '../../components/ui/icon-button';
import { SPACING } from '../../constants/theme';
import { useAppStore } from '../../hooks/use-runtime';
import { useTranslation } from '../../hooks/use-translation';

export const LocationScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const completeOnboarding = useAppStore('settings', (settings) => settings.completeOnboarding);
  const requestPermission = useAppStore('location', (location) => location.requestPermission);

  return (
    <OnboardingLayout
      hero={
        <>
          <NearbyIllustration />
          <IconButton
            icon="chevron-back"
            variant="cover"
            label={t('common.back')}
            onPress={navigation.goBack}
            style={styles.backButton}
          />
        </>
      }
      title={t('onboarding.location.title')}
      actions={
        <>
          <Button
            icon="navigate"
            label={t('onboarding.location.allow')}
            onPress={() => requestPermission().finally(completeOnboarding)}
          />
          <Button variant="text" label={t('onboarding.location.skip')} onPress={completeOnboarding} />
        </>
      }
    >
      <FeatureRow
        icon="walk-outline"
        title={t('onboarding.location.nearby.title')}
        message={t('onboarding.location.nearby.message')}
      />
      <FeatureRow
        icon="lock-closed-outline"
        title={t('onboarding.location.privacy.title')}
        message={t('onboarding.location.privacy.message')}
      />
    </OnboardingLayout>
  );
};

const styles = StyleSheet.create({
  backButton: { position: 'absolute', top: SPACING.sm, left: SPACING.md },
});
