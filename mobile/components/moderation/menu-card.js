import { StyleSheet } from 'react-native';

import { CountBadge } from '../ui/count-badge';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { RowCard } from '../ui/row-card';
import { ToneIcon } from '../ui/tone-icon';

/**
 * A bordered group of rows that open screens.
 * @param {{ rows: { icon: string, tone?: string, title: string, subtitle?: string, count?: number, onPress: () => void }[] }} props
 */
export const MenuCard = ({ rows }) => (
  <RowCard>
    {rows.map(({ icon, tone = 'neutral', count, ...rowProps }) => (
      <ListRow
        key={rowProps.title}
        leading={<ToneIcon icon={icon} tone={tone} />}
        trailing={
          <>
            <CountBadge count={count} />
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </>
        }
        style={styles.row}
        {...rowProps}
      />
    ))}
  </RowCard>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
