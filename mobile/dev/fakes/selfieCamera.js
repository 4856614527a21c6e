import { useImperativeHandle, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import Photo from '../../src/components/layout/Photo';
import deviceCamera from '../../src/services/selfieCamera';
import loadSamplePhoto from './loadSamplePhoto';
import { getFakeOutcome } from './outcomes';

const FRAME_FILE_NAMES = [1, 2].map((number) => `robin-us-nonbinary-${number}.webp`);

let usesSampleFrames = false;

const SamplePreview = ({ ref, onReady, onError }) => {
  const [captureCount, setCaptureCount] = useState(0);
  const fileName = FRAME_FILE_NAMES[captureCount % FRAME_FILE_NAMES.length];

  useImperativeHandle(ref, () => ({
    captureFrame: () => {
      setCaptureCount(captureCount + 1);
      return loadSamplePhoto(fileName);
    },
  }));

  return (
    <Photo
      url={`/dev/photos/${fileName}`}
      onLoad={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

const hasCamera = async () =>
  Platform.OS !== 'web' ||
  Boolean(
    (await navigator.mediaDevices?.enumerateDevices())?.some(({ kind }) => kind === 'videoinput'),
  );

const checkPermission = async (checkDevicePermission) => {
  const outcome = await getFakeOutcome('camera');
  if (outcome === 'denied') return false;
  usesSampleFrames = outcome === 'samples' || !(await hasCamera());
  return usesSampleFrames || checkDevicePermission();
};

/** The device's camera, or sample frames on demand and in a browser without a camera. */
const selfieCamera = {
  hasPermission: () => checkPermission(deviceCamera.hasPermission),
  requestPermission: () => checkPermission(deviceCamera.requestPermission),
  Preview: (props) =>
    usesSampleFrames ? <SamplePreview {...props} /> : <deviceCamera.Preview {...props} />,
};

export default selfieCamera;
