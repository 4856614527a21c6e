import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useStyles } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';

const TRANSITION = { duration: 240, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

const SheetOverlay = ({ isVisible, onClose, title, subtitle, footer, isFullHeight, children }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : windowHeight, TRANSITION));
  }, [isVisible, offset, windowHeight]);

  useEffect(() => {
    KeyboardController.dismiss();
  }, [isVisible]);

  const handleClose = () => {
    if (isVisible) onClose();
  };

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(6)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      // The sheet returns first because `onClose` may keep it open to protect typed text.
      offset.set(withTiming(0, TRANSITION));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(handleClose);
      }
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Overlay onRequestClose={handleClose}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={handleClose} style={styles.backdrop} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + 16 }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            isFullHeight && styles.fill,
            !isVisible && styles.closing,
            { paddingBottom: insets.bottom },
            sheetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <View style={styles.titleRow}>
                <AppText role="heading" variant="title" style={styles.fill}>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  variant="plain"
                  color="textMuted"
                  onPress={handleClose}
                />
              </View>
              {Boolean(subtitle) && (
                <AppText variant="small" color="textMuted" style={styles.subtitle}>
                  {subtitle}
                </AppText>
              )}
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

/**
 * A bottom sheet. `onClose` is a request: the sheet stays open until `isVisible` is false.
 * Its content scrolls; with `isFullHeight` the sheet fills the screen and adds no scroll view.
 */
const Sheet = ({ isVisible, ...sheetProps }) => {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return undefined;
    const timeoutId = setTimeout(() => setIsMounted(false), TRANSITION.duration);
    return () => clearTimeout(timeoutId);
  }, [isVisible, isMounted]);

  return isMounted ? <SheetOverlay isVisible={isVisible} {...sheetProps} /> : null;
};

export default Sheet;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    container: { flex: 1, justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      borderTopStartRadius: radii.card,
      borderTopEndRadius: radii.card,
      backgroundColor: colors.surface,
    },
    fill: { flex: 1 },
    // A second tap during the transition would repeat the action that closed the sheet.
    closing: { pointerEvents: 'none' },
    header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
    handle: {
      width: 40,
      height: 4,
      alignSelf: 'center',
      marginBottom: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.controlBorder,
      opacity: 0.5,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md },
    subtitle: { marginBottom: spacing.xs },
    content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.lg,
    },
  });
