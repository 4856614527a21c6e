import { StyleSheet } from 'react-native';

import ScamWarning from '../../safety/components/ScamWarning';
import useMatchActions from '../hooks/useMatchActions';

const ChatScamWarning = ({ matchId, profile }) => {
  const { reportPartner } = useMatchActions(matchId, profile);
  return <ScamWarning onReport={reportPartner} style={styles.warning} />;
};

export default ChatScamWarning;

const styles = StyleSheet.create({
  warning: { marginTop: 4 },
});
