import MatchScreen from '../components/match/MatchScreen';
import ProfileDetailScreen from '../components/profile/ProfileDetailScreen';
import BoostScreen from '../components/store/BoostScreen';
import StoreScreen from '../components/store/StoreScreen';

const discoveryScreens = [
  { name: 'ProfileDetail', component: ProfileDetailScreen },
  { name: 'Match', component: MatchScreen, options: { animation: 'fade' } },
  { name: 'Store', component: StoreScreen },
  { name: 'Boost', component: BoostScreen },
];

export default discoveryScreens;
