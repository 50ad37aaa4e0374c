import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatNumber } from '../../utils/format-number';
import { describeExtent } from '../../utils/globe/describe';
import { getName } from '../../utils/names';
import { ListRow } from '../ui/list-row';
import { SegmentedControl } from '../ui/segmented-control';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

/** Cities and countries rank separately, since their figures do not compare. */
export const CommunityListSheet = ({ communities, onSelect, onClose }) => {
  const translation = useTranslation();
  const { t, language } = translation;
  const [showsCountries, setShowsCountries] = useState(false);
  const options = [
    { value: false, label: t('globe.list.cities') },
    { value: true, label: t('globe.list.countries') },
  ];

  const renderRow = (community, index) => (
    <ListRow
      key={community.id}
      testID="community-row"
      leading={
        <Text variant="detailStrong" color="textSecondary" align="center" style={styles.rank}>
          {index + 1}
        </Text>
      }
      title={getName(community, language)}
      subtitle={describeExtent(community, translation)}
      trailing={
        <Text variant="bodyStrong" color="primaryText">
          {formatNumber(community.population)}
        </Text>
      }
      onPress={() => {
        onClose();
        onSelect(community);
      }}
    />
  );
  return (
    <Sheet
      isVisible
      isTall
      title={t('globe.list.title')}
      header={<SegmentedControl options={options} value={showsCountries} onChange={setShowsCountries} />}
      onClose={onClose}
    >
      <Text variant="detail" color="textSecondary" style={styles.note}>
        {showsCountries ? t('globe.list.countriesNote') : t('globe.list.citiesNote')}
      </Text>
      {communities.filter(({ isCountry }) => isCountry === showsCountries).map(renderRow)}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  rank: { minWidth: 24 },
  note: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
