import { RADIUS } from '../../constants/theme';
import { Skeleton } from '../ui/skeleton';
import { SkeletonBlock } from '../ui/skeleton-block';

export const ClipSkeleton = ({ style }) => (
  <Skeleton style={style}>
    <SkeletonBlock height={236} radius={RADIUS.card} />
  </Skeleton>
);
