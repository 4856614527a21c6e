import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '../../../theme';
import ActionSheet from '../../layout/ActionSheet';
import AppText from '../../layout/AppText';
import IconButton from '../../layout/IconButton';
import useSafetyActions from '../../safety/hooks/useSafetyActions';

const FADE_DISTANCE = 60;

/**
 * Back and the safety menu. A background with the name fades in as the first photo scrolls away.
 * @param {{profile: import('../../../api/generated/schema').PublicProfile}} props
 */
const ProfileTopBar = ({ profile: { userId, name }, scrollOffset, photoHeight, onHidden }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { top: topInset } = useSafeAreaInsets();
  const { reportMember, blockMember } = useSafetyActions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const menuActions = [
    {
      label: t('safety.report'),
      icon: 'flag-outline',
      isDestructive: true,
      onPress: async () => {
        if (await reportMember({ userId, name, context: 'profile' })) onHidden();
      },
    },
    {
      label: t('safety.block'),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: async () => {
        if (await blockMember({ userId, name })) onHidden();
      },
    },
  ];

  const fadeEnd = photoHeight - topInset - FADE_DISTANCE;
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [fadeEnd - FADE_DISTANCE, fadeEnd], [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.bar, { paddingTop: topInset }]}>
      <LinearGradient
        colors={[colors.screenBackground, `${colors.screenBackground}00`]}
        style={[styles.statusBarScrim, { height: topInset * 1.5 }]}
      />
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          { paddingTop: topInset },
          backgroundStyle,
        ]}
      >
        <AppText variant="header" isCentered numberOfLines={1}>
          {name}
        </AppText>
      </Animated.View>
      <View style={styles.buttons}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreOptions')}
          onPress={() => setIsMenuVisible(true)}
        />
      </View>
      <ActionSheet
        isVisible={isMenuVisible}
        title={name}
        actions={menuActions}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
};

export default ProfileTopBar;

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    bar: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1, pointerEvents: 'box-none' },
    // Keeps the status bar legible on any photo.
    statusBarScrim: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
    background: {
      justifyContent: 'center',
      paddingHorizontal: 72,
      backgroundColor: colors.screenBackground,
      pointerEvents: 'none',
    },
    buttons: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.md,
      pointerEvents: 'box-none',
    },
  });
