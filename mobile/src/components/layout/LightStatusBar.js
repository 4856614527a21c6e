import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Light status bar content while a screen with a dark top is in front. */
const LightStatusBar = () => (useIsFocused() ? <StatusBar style="light" /> : null);

export default LightStatusBar;
