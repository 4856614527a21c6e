import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOffline } from '../../src/state/connectionSlice';
import { devClient } from '../devServer';
import { APP_FAKES, getFakeOutcome } from '../fakes/outcomes';

const fetchPanelData = async () => {
  const [logins, latestCode, serverOutcomes, ...appOutcomes] = await Promise.all([
    devClient.get('/logins'),
    devClient.get('/codes', { validateStatus: (status) => [200, 404].includes(status) }),
    devClient.get('/fakes'),
    ...Object.keys(APP_FAKES).map(async (name) => [name, await getFakeOutcome(name)]),
  ]);
  return {
    logins: logins.data,
    latestCode: latestCode.status === 200 ? latestCode.data.code : null,
    outcomes: { ...serverOutcomes.data, ...Object.fromEntries(appOutcomes) },
  };
};

const selectLastCodeRequestTime = (state) =>
  Object.values(state.api.mutations).findLast(
    ({ endpointName }) => endpointName === 'requestPhoneCode',
  )?.fulfilledTimeStamp;

/** Loads the panel's data, and again after each sign-in code request and `reload()`. */
const usePanelData = () => {
  const [result, setResult] = useState({ data: null, error: null });
  const [reloadCount, setReloadCount] = useState(0);
  const lastCodeRequestTime = useSelector(selectLastCodeRequestTime);
  const isOffline = useSelector(selectIsOffline);

  useEffect(() => {
    fetchPanelData().then(
      (data) => setResult({ data, error: null }),
      (error) => setResult({ data: null, error }),
    );
  }, [isOffline, lastCodeRequestTime, reloadCount]);

  return { ...result, reload: () => setReloadCount((count) => count + 1) };
};

export default usePanelData;
