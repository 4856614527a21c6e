import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStyles } from '../../../theme';
import AppPressable from '../../layout/AppPressable';
import AppText from '../../layout/AppText';

/** The shape of a text message. `label` is for screen readers, and `children` follow the text. */
const Bubble = ({ text, label, isOwn, onLongPress, children, ...pressableProps }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <AppPressable
      aria-label={label}
      accessibilityActions={[{ name: 'longpress', label: t('common.moreOptions') }]}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      style={[styles.bubble, isOwn ? styles.own : styles.incoming]}
      {...pressableProps}
    >
      <AppText color={isOwn ? 'onFill' : 'text'} isUserContent>
        {text}
      </AppText>
      {children}
    </AppPressable>
  );
};

export default Bubble;

const createStyles = ({ colors, radii, shadows, sizes }) =>
  StyleSheet.create({
    bubble: {
      minHeight: sizes.touchTarget,
      maxWidth: '80%',
      justifyContent: 'center',
      gap: 3,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: radii.bubble,
    },
    own: {
      alignSelf: 'flex-end',
      borderBottomEndRadius: radii.bubbleTail,
      backgroundColor: colors.accent,
    },
    incoming: {
      alignSelf: 'flex-start',
      borderBottomStartRadius: radii.bubbleTail,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
  });
