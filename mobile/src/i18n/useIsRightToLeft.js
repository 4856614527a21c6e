import { useServices } from '../context/ServicesContext';

/** Whether the layout is mirrored. The value changes only when the app reloads. */
const useIsRightToLeft = () => useServices().layoutDirection.isRightToLeft;

export default useIsRightToLeft;
