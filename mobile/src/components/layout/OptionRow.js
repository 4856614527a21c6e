import Icon from './Icon';
import ListRow from './ListRow';

const SELECTED_ICONS = { radio: 'radio-button-on', checkbox: 'checkmark-circle' };

/** A selectable `ListRow`. `role` is 'radio' or 'checkbox'. */
const OptionRow = ({ isSelected, role = 'radio', ...rowProps }) => (
  <ListRow
    role={role}
    aria-checked={isSelected}
    titleVariant={isSelected ? 'bodyStrong' : 'body'}
    trailing={
      <Icon
        name={isSelected ? SELECTED_ICONS[role] : 'ellipse-outline'}
        color={isSelected ? 'accentIcon' : 'controlBorder'}
        size={24}
      />
    }
    {...rowProps}
  />
);

export default OptionRow;
