import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the chat for the Matches tab, whichever screen opened it. */
const useShowMatches = () => {
  const navigation = useNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Matches' });
};

export default useShowMatches;
