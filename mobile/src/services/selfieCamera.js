import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

const JPEG_QUALITY = 0.6;

/** The front camera, filling its parent. `ref.captureFrame()` resolves to `{uri, name, type}`. */
const Preview = ({ ref, onReady, onError }) => {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    captureFrame: async () => {
      const { uri } = await cameraRef.current.takePictureAsync({ quality: JPEG_QUALITY });
      return { uri, name: 'selfie.jpg', type: 'image/jpeg' };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="front"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

const selfieCamera = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview,
};

export default selfieCamera;
