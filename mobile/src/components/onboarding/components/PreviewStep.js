import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useAccount from '../../../state/hooks/useAccount';
import ProfileCard from '../../feed/components/ProfileCard';
import buildOwnPublicProfile from '../../profile/utils/buildOwnPublicProfile';
import { calculateAge } from '../../profileForm/utils/birthDate';

/** The member's own card, from the answers that are not saved yet. */
const PreviewStep = ({ control }) => {
  const { language } = useTranslation().i18n;
  const account = useAccount();
  const values = useWatch({ control });
  const profile = {
    ...values,
    age: calculateAge(values.birthDate),
    language,
    sourceLanguage: language,
    verified: false,
  };

  return (
    <View style={styles.card}>
      <ProfileCard profile={buildOwnPublicProfile({ ...account, profile })} />
    </View>
  );
};

export default PreviewStep;

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 340 },
});
