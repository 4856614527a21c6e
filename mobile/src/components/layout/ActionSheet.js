import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import ListRow from './ListRow';
import Sheet from './Sheet';

/**
 * A menu that closes itself before it runs the chosen action.
 * An action is `{label, icon, subtitle, isDestructive, onPress}`.
 */
const ActionSheet = ({ actions, onClose, ...sheetProps }) => {
  const styles = useStyles(createStyles);

  const handleSelect = (action) => {
    onClose();
    action.onPress();
  };

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            isDestructive={action.isDestructive}
            trailing={false}
            onPress={() => handleSelect(action)}
            style={styles.action}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default ActionSheet;

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    actions: { marginHorizontal: -spacing.gutter },
    action: { minHeight: sizes.button, paddingHorizontal: spacing.gutter },
  });
