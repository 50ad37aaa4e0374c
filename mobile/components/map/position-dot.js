import { MarkerDisc } from './marker-disc';
import { useMapColors } from '../../hooks/use-map-colors';

/** Where the user is. */
export const PositionDot = () => <MarkerDisc color={useMapColors().position} size={16} />;
