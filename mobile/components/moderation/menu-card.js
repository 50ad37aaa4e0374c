import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../ui/card';
import { CountBadge } from '../ui/count-badge';
import { Divider } from '../ui/divider';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { ToneIcon } from '../ui/tone-icon';

/**
 * A bordered group of rows that open screens.
 * @param {{ rows: { icon: string, tone?: string, title: string, subtitle?: string, count?: number, onPress: () => void }[] }} props
 */
export const MenuCard = ({ rows }) => (
  <Card isFlush>
    {rows.map(({ icon, tone = 'neutral', count, ...rowProps }, index) => (
      <Fragment key={rowProps.title}>
        {index > 0 && <Divider />}
        <ListRow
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
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
