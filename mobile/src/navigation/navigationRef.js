import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, such as from a socket event or a notification. */
const navigationRef = createNavigationContainerRef();

export default navigationRef;
