import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useStyles } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import useAnnouncement from './hooks/useAnnouncement';
import IconCircle from './IconCircle';
import Overlay from './Overlay';

/** The dialog behind `useConfirm`. With `isNotice` it has no cancel button. */
const Dialog = ({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isNotice = false,
  onAnswer,
}) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay onRequestClose={() => onAnswer(false)}>
      <Animated.View entering={FadeIn.duration(140)} style={styles.backdrop}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {icon && (
              <IconCircle
                icon={icon}
                diameter={60}
                color={isDestructive ? 'danger' : 'accentIcon'}
                style={styles.icon}
              />
            )}
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            {Boolean(message) && (
              <AppText color="textMuted" isCentered>
                {message}
              </AppText>
            )}
          </ScrollView>
          <Button
            label={confirmLabel ?? t('common.ok')}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          {!isNotice && (
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              onPress={() => onAnswer(false)}
            />
          )}
        </View>
      </Animated.View>
    </Overlay>
  );
};

export default Dialog;

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
      backgroundColor: colors.backdrop,
    },
    dialog: {
      width: '100%',
      maxWidth: 340,
      maxHeight: '90%',
      gap: spacing.sm,
      padding: spacing.gutter,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
      ...shadows.floating,
    },
    content: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
    icon: { alignSelf: 'center' },
  });
