import { Children, Fragment } from 'react';

import { Card } from './card';
import { Divider } from './divider';

/** A flush Card with a Divider between its rows. */
export const RowCard = ({ dividerStyle, children, ...props }) => (
  <Card isFlush {...props}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider style={dividerStyle} />}
        {row}
      </Fragment>
    ))}
  </Card>
);
