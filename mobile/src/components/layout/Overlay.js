import { Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Renders `children` above every screen while it is mounted.
 *
 * iOS does not present a `Modal` while another one is open or closing, so there the overlay is a
 * view of the window. Android stacks modals freely and needs one to receive the back button.
 */
const Overlay = ({ onRequestClose, children }) => {
  const content = (
    <GestureHandlerRootView onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
      {children}
    </GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') {
    // As in a Modal, a list in the overlay is not nested in the scroll view that opened it.
    return (
      <FullWindowOverlay>
        <ScrollView.Context value={null}>{content}</ScrollView.Context>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
};

export default Overlay;
