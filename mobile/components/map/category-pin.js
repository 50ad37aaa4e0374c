import { MarkerDisc } from './marker-disc';
import { CATEGORIES } from '../../constants/categories';
import { Icon } from '../ui/icon';

export const CategoryPin = ({ category, size = 30 }) => (
  <MarkerDisc color={CATEGORIES[category].color} size={size}>
    <Icon name={CATEGORIES[category].icon} size={size / 2} color="onCover" />
  </MarkerDisc>
);
