import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSubmitVerificationMutation } from '../../../api/accountApi';
import { useServices } from '../../../context/ServicesContext';

export const HEAD_TURN_DURATION_MS = 2500;

/**
 * Captures a forward frame on `startScan`, a head-turn frame HEAD_TURN_DURATION_MS later, and
 * uploads both. `phase` is 'ready', 'forward', 'turning' or 'uploading'.
 */
const useSelfieScan = ({ onCameraError, onSubmitted }) => {
  const { createUploadFile } = useServices();
  const [submitVerification, { error }] = useSubmitVerificationMutation();
  const [scan, setScan] = useState({ phase: 'ready' });
  const cameraRef = useRef(null);

  /** Resolves to null after a camera error. */
  const captureFrame = async () => {
    try {
      const frame = await createUploadFile(await cameraRef.current.captureFrame());
      // With the head turned, the member cannot see that the frame has been taken.
      Haptics.impactAsync();
      return frame;
    } catch {
      onCameraError();
      return null;
    }
  };

  const startScan = async () => {
    setScan({ phase: 'forward' });
    const forwardFrame = await captureFrame();
    if (forwardFrame) setScan({ phase: 'turning', forwardFrame });
  };

  const finishScan = useEffectEvent(async (forwardFrame) => {
    const turnedFrame = await captureFrame();
    if (!turnedFrame) return;
    setScan({ phase: 'uploading' });
    const result = await submitVerification({ frames: [forwardFrame, turnedFrame] });
    if (result.error) setScan({ phase: 'ready' });
    else onSubmitted();
  });

  useEffect(() => {
    if (scan.phase !== 'turning') return undefined;
    const timeoutId = setTimeout(() => finishScan(scan.forwardFrame), HEAD_TURN_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [scan]);

  const uploadError = scan.phase === 'ready' ? error : undefined;
  return { cameraRef, phase: scan.phase, uploadError, startScan };
};

export default useSelfieScan;
