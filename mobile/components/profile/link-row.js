import { useNavigation } from '@react-navigation/native';

import { CountBadge } from '../ui/count-badge';
import { ListRow } from '../ui/list-row';

/** A ListRow that opens the route `routeName`. A `count` above 0 replaces its chevron. */
export const LinkRow = ({ routeName, count, ...props }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      trailing={count > 0 ? <CountBadge count={count} /> : undefined}
      onPress={() => navigation.navigate(routeName)}
      {...props}
    />
  );
};
