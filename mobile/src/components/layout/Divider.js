import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';

const Divider = () => <View style={useStyles(createStyles).divider} />;

export default Divider;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: colors.divider },
  });
