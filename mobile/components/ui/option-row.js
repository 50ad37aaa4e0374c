import { Icon } from './icon';
import { ListRow } from './list-row';

const ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** A ListRow that is a radio button or a checkbox. */
export const OptionRow = ({ role = 'radio', isSelected, ...props }) => (
  <ListRow
    role={role}
    aria-checked={isSelected}
    trailing={
      <Icon
        name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        size={24}
        color={isSelected ? 'primary' : 'borderStrong'}
      />
    }
    {...props}
  />
);
