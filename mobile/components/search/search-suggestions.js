import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useRequireAccount } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { RowCard } from '../ui/row-card';

/** What to do when the results do not have it: ask the guide, or add the place. */
export const SearchSuggestions = () => {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const { t } = useTranslation();
  return (
    <RowCard style={styles.card}>
      <ListRow
        leading={<Icon name="sparkles" size={22} color="primary" />}
        title={t('search.askGuide.title')}
        subtitle={t('search.askGuide.subtitle')}
        onPress={() => navigation.navigate('Guide')}
      />
      <ListRow
        leading={<Icon name="add-circle" size={22} color="primary" />}
        title={t('search.addPlace.title')}
        subtitle={t('search.addPlace.subtitle')}
        onPress={() => requireAccount(() => navigation.navigate('AddPlace'))}
      />
    </RowCard>
  );
};

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.md },
});
