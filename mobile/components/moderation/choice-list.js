import { OptionRow } from '../ui/option-row';
import { RowCard } from '../ui/row-card';

/**
 * A bordered group of radio rows.
 * @param {{ options: { value: string, title: string, subtitle?: string, icon?: string }[] }} props
 */
export const ChoiceList = ({ options, value, onChange }) => (
  <RowCard role="radiogroup">
    {options.map(({ value: optionValue, ...rowProps }) => (
      <OptionRow
        key={optionValue}
        isSelected={optionValue === value}
        onPress={() => onChange(optionValue)}
        {...rowProps}
      />
    ))}
  </RowCard>
);
