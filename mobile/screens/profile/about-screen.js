import Constants from 'expo-constants';
import { Linking, StyleSheet, View } from 'react-native';

import { TibebBand } from '../../components/onboarding/tibeb-band';
import { Wordmark } from '../../components/onboarding/wordmark';
import { CreditRow } from '../../components/profile/credit-row';
import { LinkRow } from '../../components/profile/link-row';
import { Section } from '../../components/profile/section';
import { Card } from '../../components/ui/card';
import { FeatureRow } from '../../components/ui/feature-row';
import { ListRow } from '../../components/ui/list-row';
import { Pattern } from '../../components/ui/pattern';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { CREDITS } from '../../constants/credits';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useToast } from '../../hooks/use-toast';
import { useTranslation } from '../../hooks/use-translation';

const COLLECTED_DATA_ICONS = {
  location: 'location',
  contact: 'mail',
  content: 'chatbubbles',
  identifiers: 'finger-print',
  crashes: 'bug',
};

export const AboutScreen = () => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { version, extra } = Constants.expoConfig;
  const composeEmail = () =>
    Linking.openURL(`mailto:${extra.contactEmail}`).catch(() =>
      showToast(t('profile.about.noMailApp'), 'error'),
    );

  return (
    <Screen title={t('profile.about.title')} isScrollable>
      <Card isFlush>
        <View>
          <Pattern tileSize={40} />
          <Wordmark />
        </View>
        <TibebBand />
      </Card>
      <Section>
        <LinkRow icon="people-outline" title={t('account.rules.title')} routeName="Rules" />
        {typeof extra.contactEmail === 'string' && (
          <ListRow
            icon="mail-outline"
            title={extra.contactEmail}
            subtitle={t('profile.about.contact')}
            isVerbatim
            onPress={composeEmail}
          />
        )}
      </Section>
      <Section title={t('profile.about.collectedTitle')}>
        <View style={styles.facts}>
          {Object.entries(COLLECTED_DATA_ICONS).map(([kind, icon]) => (
            <FeatureRow
              key={kind}
              icon={icon}
              title={t(`profile.about.collected.${kind}.title`)}
              message={t(`profile.about.collected.${kind}.message`)}
            />
          ))}
        </View>
      </Section>
      <Section title={t('profile.about.creditsTitle')}>
        {Object.entries(CREDITS).map(([subject, credits]) => (
          <CreditRow key={subject} subject={subject} credits={credits} />
        ))}
      </Section>
      <Text variant="detail" color="textSecondary" align="center">
        {t('profile.about.version', { version })}
      </Text>
    </Screen>
  );
};

const styles = StyleSheet.create({
  facts: { gap: SPACING.sm, padding: SCREEN_MARGIN },
});
