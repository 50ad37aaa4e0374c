import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatNumber } from '../../utils/format-number';
import { describeSource, describeYear } from '../../utils/globe/describe';
import { SheetHeading } from '../map/sheet-heading';
import { Text } from '../ui/text';

/** A figure of seven digits is set smaller, or it would wrap the title on a small phone. */
const MIN_LONG_FIGURE = 1_000_000;

/** One published `figure`, with its year and source. */
export const FigureDetails = ({ title, subtitle, definition, figure }) => {
  const translation = useTranslation();
  return (
    <>
      <SheetHeading title={title} subtitle={subtitle}>
        <View style={styles.figure}>
          <Text variant={figure.population < MIN_LONG_FIGURE ? 'title' : 'subheading'} color="primaryText">
            {formatNumber(figure.population)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeYear(figure, translation)}
          </Text>
        </View>
      </SheetHeading>
      <View style={styles.notes}>
        <Text variant="detail">{definition}</Text>
        <Text variant="caption" color="textSecondary" isVerbatim>
          {describeSource(figure, translation)}
        </Text>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-end' },
  // The minimum keeps the chips below in one position for most figures.
  notes: { gap: 2, minHeight: 78, paddingHorizontal: SCREEN_MARGIN },
});
