import { StyleSheet } from 'react-native';

import { AccountGate } from '../../components/account/account-gate';
import { SubmissionStatus } from '../../components/claim/submission-status';
import { SuggestionHeading } from '../../components/listing/suggestion-heading';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Icon } from '../../components/ui/icon';
import { Notice } from '../../components/ui/notice';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useMySuggestions } from '../../hooks/use-listings';
import { useTranslation } from '../../hooks/use-translation';

export const MySuggestionsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useMySuggestions();
  const addPlace = { label: t('claim.add.title'), icon: 'add', onPress: () => navigation.push('AddPlace') };

  const renderSuggestion = ({ item }) => {
    const isListed = item.status === 'approved';
    return (
      <Card
        style={styles.card}
        onPress={isListed ? () => navigation.push('Place', { placeId: item.id }) : undefined}
      >
        <SuggestionHeading
          suggestion={item}
          trailing={isListed && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        >
          <SubmissionStatus submission={item} />
        </SuggestionHeading>
      </Card>
    );
  };
  return (
    <Screen
      title={t('claim.suggestions.title')}
      footer={query.data?.length > 0 && <Button variant="tint" {...addPlace} />}
    >
      <AccountGate>
        <QueryList
          query={query}
          renderItem={renderSuggestion}
          ListHeaderComponent={<Notice message={t('claim.suggestions.hint')} style={styles.card} />}
          empty={{
            icon: 'location-outline',
            title: t('claim.suggestions.emptyTitle'),
            message: t('claim.add.message'),
            action: addPlace,
          }}
        />
      </AccountGate>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.md },
});
