import { useNavigation } from '@react-navigation/native';

import { CountBadge } from '../ui/count-badge';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';

/** A ListRow that opens the route `routeName`. A `count` above 0 precedes its chevron. */
export const LinkRow = ({ routeName, count, ...props }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      trailing={
        <>
          <CountBadge count={count} />
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </>
      }
      onPress={() => navigation.navigate(routeName)}
      {...props}
    />
  );
};
