import { MarkerDisc } from './marker-disc';
import { CATEGORIES } from '../../constants/categories';
import { useTheme } from '../../hooks/use-theme';
import { formatNumber } from '../../utils/format-number';
import { Text } from '../ui/text';

const MIN_SIZE = 27;
const SIZE_PER_DECADE = 5;

/** Takes the colour of `category` while the map shows only that one. */
export const ClusterBubble = ({ count, category }) => {
  const { colors } = useTheme();
  return (
    <MarkerDisc
      color={category ? CATEGORIES[category].color : colors.brandDeep}
      size={Math.round(MIN_SIZE + SIZE_PER_DECADE * Math.log10(count))}
    >
      <Text variant="captionStrong" color="onCover" allowFontScaling={false}>
        {formatNumber(count)}
      </Text>
    </MarkerDisc>
  );
};
