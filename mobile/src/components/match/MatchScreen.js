import { useNavigation, useRoute } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../../context/ToastContext';
import { getCountryName, getLanguageName } from '../../i18n/displayNames';
import { dismissCelebration, selectMatchToCelebrate } from '../../state/celebrationsSlice';
import useAccount from '../../state/hooks/useAccount';
import useIsCompactLayout from '../layout/hooks/useIsCompactLayout';
import AppText from '../layout/AppText';
import Button from '../layout/Button';
import Chip from '../layout/Chip';
import GradientScreen from '../layout/GradientScreen';
import useAnnouncement from '../layout/hooks/useAnnouncement';
import useLocalTime from '../profile/hooks/useLocalTime';
import buildOwnPublicProfile from '../profile/utils/buildOwnPublicProfile';
import MatchPhotos from './components/MatchPhotos';

const MatchScreen = () => {
  const navigation = useNavigation();
  /** @type {import('../../api/generated/schema').MatchSummary} */
  const { id, conversationId, profile } = useRoute().params.match;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const account = useAccount();
  const isCompact = useIsCompactLayout();
  const { clock, iconName } = useLocalTime(profile.timeZone);
  const isDismissed = useSelector(selectMatchToCelebrate)?.id !== id;
  useAnnouncement(t('match.title'));

  useEffect(() => {
    Keyboard.dismiss();
    showToast(null);
    notificationAsync(NotificationFeedbackType.Success);
    return navigation.addListener('beforeRemove', () => dispatch(dismissCelebration(id)));
  }, [dispatch, id, navigation, showToast]);

  // The other member can end the match while this screen is open.
  useEffect(() => {
    if (isDismissed && navigation.isFocused()) navigation.goBack();
  }, [isDismissed, navigation]);

  const { name } = profile;
  const sentences =
    profile.language === account.language
      ? [t('match.sameLanguage', { name })]
      : [
          t('match.writeIn', { language: getLanguageName(account.language) }),
          t('feed.readsIn', { name, language: getLanguageName(profile.language) }),
        ];

  return (
    <GradientScreen
      footer={
        <>
          <Button
            variant="onGradient"
            label={t('match.sayHello')}
            onPress={() => navigation.replace('Chat', { conversationId })}
          />
          <Button
            variant="text"
            labelColor="onFill"
            label={t('match.keepBrowsing')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <MatchPhotos
        ownProfile={buildOwnPublicProfile(account)}
        otherProfile={profile}
        photoWidth={isCompact ? 126 : 158}
      />
      <Animated.View entering={FadeInDown.delay(300).duration(450)} style={styles.texts}>
        <AppText role="heading" variant={isCompact ? 'display' : 'hero'} color="onFill" isCentered>
          {t('match.title')}
        </AppText>
        <AppText variant={isCompact ? 'body' : 'lead'} color="onFill" isCentered>
          {sentences.join('\n')}
        </AppText>
        <Chip
          variant="overlay"
          icon={iconName}
          label={t('match.localTime', {
            time: clock,
            country: getCountryName(profile.homeCountry),
          })}
        />
      </Animated.View>
    </GradientScreen>
  );
};

export default MatchScreen;

const styles = StyleSheet.create({
  texts: { alignItems: 'center', gap: 10 },
});
