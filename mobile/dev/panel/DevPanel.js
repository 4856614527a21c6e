import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppText from '../../src/components/layout/AppText';
import Avatar from '../../src/components/layout/Avatar';
import Banner from '../../src/components/layout/Banner';
import Chip from '../../src/components/layout/Chip';
import ListRow from '../../src/components/layout/ListRow';
import SectionLabel from '../../src/components/layout/SectionLabel';
import SkeletonGroup from '../../src/components/layout/SkeletonGroup';
import { startSession } from '../../src/state/sessionThunks';
import { API_URL, devClient } from '../devServer';
import { APP_FAKES, setFakeOutcome } from '../fakes/outcomes';
import usePanelData from './usePanelData';

const SERVER_FAKES = {
  translator: { label: 'Translator', outcomes: ['working', 'slow', 'failing'] },
  photoChecker: { label: 'Photo checker', outcomes: ['working', 'pending', 'failing'] },
  faceMatcher: { label: 'Face matcher', outcomes: ['match', 'mismatch', 'failing'] },
  purchaseVerifier: { label: 'Purchase verifier', outcomes: ['working', 'invalid', 'failing'] },
  codeSender: { label: 'Code sender', outcomes: ['working', 'failing'] },
};

const OutcomePicker = ({ label, outcomes, value, onChange }) => (
  <View role="radiogroup" aria-label={label}>
    <AppText variant="smallStrong">{label}</AppText>
    <View style={styles.outcomes}>
      {outcomes.map((outcome) => (
        <Chip
          key={outcome}
          role="radio"
          aria-checked={outcome === value}
          label={outcome}
          variant={outcome === value ? 'premium' : 'neutral'}
          onPress={() => onChange(outcome)}
        />
      ))}
    </View>
  </View>
);

const DevPanel = ({ onSignIn }) => {
  const dispatch = useDispatch();
  const { data, error, reload } = usePanelData();

  const handleSignIn = async (loginKey) => {
    const response = await devClient.post(`/logins/${loginKey}`);
    onSignIn?.();
    await dispatch(startSession(response.data.token));
  };

  const handleOutcomeChange = async (fakeName, outcome) => {
    if (fakeName in APP_FAKES) await setFakeOutcome(fakeName, outcome);
    else await devClient.patch('/fakes', { [fakeName]: outcome });
    reload();
  };

  if (error) {
    const message = `The dev server at ${API_URL} did not answer: ${error.message}`;
    return <Banner tone="warning" message={message} actionLabel="Reload" onAction={reload} />;
  }
  if (!data) return <SkeletonGroup rowCount={5} rowHeight={52} />;

  return (
    <>
      <SectionLabel>Latest sign-in code</SectionLabel>
      <AppText selectable variant="title" color={data.latestCode ? 'accentText' : 'textMuted'}>
        {data.latestCode ?? 'None sent yet'}
      </AppText>
      <SectionLabel>Test logins</SectionLabel>
      <View>
        {data.logins.map((login) => (
          <ListRow
            key={login.key}
            title={login.name}
            subtitle={login.description}
            leading={<Avatar url={login.thumbnailUrl} size={40} />}
            onPress={() => handleSignIn(login.key)}
            style={styles.login}
          />
        ))}
      </View>
      <SectionLabel>Fakes</SectionLabel>
      <AppText variant="small" color="textMuted">
        With the photo picker on “samples”, adding a photo uploads demo portraits.
      </AppText>
      {Object.entries({ ...APP_FAKES, ...SERVER_FAKES }).map(([fakeName, fake]) => (
        <OutcomePicker
          key={fakeName}
          value={data.outcomes[fakeName]}
          onChange={(outcome) => handleOutcomeChange(fakeName, outcome)}
          {...fake}
        />
      ))}
    </>
  );
};

export default DevPanel;

const styles = StyleSheet.create({
  login: { paddingHorizontal: 0, paddingVertical: 6 },
  outcomes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
