import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { PlaceLabel } from '../place/place-label';
import { Card } from '../ui/card';
import { Divider } from '../ui/divider';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const BENEFIT_ICONS = { listing: 'images-outline', hours: 'time-outline', replies: 'chatbubbles-outline' };

export const ClaimBenefits = ({ place }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <PlaceLabel place={place} />
      <Divider style={styles.divider} />
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name={icon} size={18} color="primaryText" />
          <Text variant="detail" style={styles.text}>
            {t(`claim.benefit.${benefit}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  divider: { marginVertical: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
