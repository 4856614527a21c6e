import { useState } from 'react';

import Icon from '../../layout/Icon';
import ListRow from '../../layout/ListRow';
import RowGroup from '../../layout/RowGroup';
import Sheet from '../../layout/Sheet';
import FieldFrame from './FieldFrame';

/** A row that shows the current choice and opens `renderList(handleChange)` in a sheet. */
const SelectRow = ({ label, title, error, onChange, renderList, ...rowProps }) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const handleChange = (option) => {
    setIsSheetVisible(false);
    onChange(option);
  };

  return (
    <FieldFrame label={label} error={error}>
      <RowGroup>
        <ListRow
          title={title}
          aria-label={`${label}, ${title}`}
          trailing={<Icon name="chevron-down" size={18} color="textMuted" />}
          onPress={() => setIsSheetVisible(true)}
          {...rowProps}
        />
      </RowGroup>
      <Sheet
        isVisible={isSheetVisible}
        title={label}
        isFullHeight
        onClose={() => setIsSheetVisible(false)}
      >
        {renderList(handleChange)}
      </Sheet>
    </FieldFrame>
  );
};

export default SelectRow;
