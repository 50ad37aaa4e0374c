import { Fragment } from 'react';

import { Card } from '../ui/card';
import { Divider } from '../ui/divider';
import { OptionRow } from '../ui/option-row';

/**
 * A bordered group of radio rows.
 * @param {{ options: { value: string, title: string, subtitle?: string, icon?: string }[] }} props
 */
export const ChoiceList = ({ options, value, onChange }) => (
  <Card isFlush role="radiogroup">
    {options.map(({ value: optionValue, ...rowProps }, index) => (
      <Fragment key={optionValue}>
        {index > 0 && <Divider />}
        <OptionRow isSelected={optionValue === value} onPress={() => onChange(optionValue)} {...rowProps} />
      </Fragment>
    ))}
  </Card>
);
