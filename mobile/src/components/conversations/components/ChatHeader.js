import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import ActionSheet from '../../layout/ActionSheet';
import AppPressable from '../../layout/AppPressable';
import AppText from '../../layout/AppText';
import Avatar from '../../layout/Avatar';
import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import IconButton from '../../layout/IconButton';
import VerifiedBadge from '../../layout/VerifiedBadge';
import LocalTime from '../../profile/components/LocalTime';
import useMatchActions from '../hooks/useMatchActions';

/** @param {{match: import('../../../api/generated/schema').MatchSummary}} props */
const ChatHeader = ({ match }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const { showProfile, reportPartner, blockPartner, unmatchPartner } = useMatchActions(
    match.id,
    match.profile,
  );
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { profile } = match;

  const menuActions = [
    { label: t('chat.viewProfile'), icon: 'person-outline', onPress: showProfile },
    { label: t('chat.unmatch'), icon: 'heart-dislike-outline', onPress: unmatchPartner },
    {
      label: t('safety.report'),
      icon: 'flag-outline',
      onPress: reportPartner,
      isDestructive: true,
    },
    { label: t('safety.block'), icon: 'ban-outline', onPress: blockPartner, isDestructive: true },
  ];

  const handleOpenMenu = () => {
    Keyboard.dismiss();
    setIsMenuVisible(true);
  };

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        variant="plain"
        size={26}
        onPress={() => navigation.goBack()}
      />
      <AppPressable
        accessibilityHint={t('chat.viewProfile')}
        onPress={showProfile}
        style={styles.partner}
      >
        <Avatar url={profile.photos[0]?.thumbnailUrl} size={40} />
        <View style={styles.details}>
          <View style={styles.nameRow}>
            <AppText
              variant="header"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.name}
            >
              {profile.name}
            </AppText>
            {profile.verified && <VerifiedBadge size={17} />}
          </View>
          <LocalTime profile={profile} isCountryVisible={!isCompact} isDifferenceVisible />
        </View>
      </AppPressable>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.moreOptions')}
        variant="plain"
        onPress={handleOpenMenu}
      />
      <ActionSheet
        title={profile.name}
        actions={menuActions}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
};

export default ChatHeader;

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 6,
      paddingVertical: spacing.sm,
    },
    partner: {
      flex: 1,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    details: { flex: 1 },
    nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    name: { flexShrink: 1 },
  });
