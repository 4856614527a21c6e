import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { useStyles } from '../../theme';
import Card from './Card';
import Divider from './Divider';

/** A card of `ListRow`, `SwitchRow` or `OptionRow` children with dividers between them. */
const RowGroup = ({ children, ...viewProps }) => {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.group} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
};

export default RowGroup;

const createStyles = ({ radii }) =>
  StyleSheet.create({
    group: { padding: 0, borderRadius: radii.row, overflow: 'hidden' },
  });
