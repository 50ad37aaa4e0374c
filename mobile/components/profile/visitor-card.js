import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAccountId } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { TibebBand } from '../onboarding/tibeb-band';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FeatureRow } from '../ui/feature-row';
import { Pattern } from '../ui/pattern';
import { Text } from '../ui/text';

const BENEFIT_ICONS = { review: 'star', save: 'bookmark', claim: 'storefront' };

/** Invites a visitor to sign in, or a member whose session has expired to sign in again. */
export const VisitorCard = () => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const invitation = useAccountId() ? 'expired' : 'new';
  return (
    <Card isFlush>
      <View>
        <Pattern tileSize={40} />
        <View style={styles.banner}>
          <Text variant="title" color="onCover" role="heading">
            {t(`profile.visitor.${invitation}.title`)}
          </Text>
          <Text color="onCover">{t(`profile.visitor.${invitation}.message`)}</Text>
        </View>
      </View>
      <TibebBand />
      <View style={styles.body}>
        <Button
          label={t('account.signIn')}
          style={styles.button}
          onPress={() => navigation.navigate('SignIn')}
        />
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <FeatureRow
            key={benefit}
            icon={icon}
            title={t(`profile.visitor.benefits.${benefit}.title`)}
            message={t(`profile.visitor.benefits.${benefit}.message`)}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.xxl },
  body: { gap: SPACING.xs, padding: SPACING.lg },
  button: { marginBottom: SPACING.sm },
});
