import { createContext, useCallback, useContext, useState } from 'react';

import Dialog from '../components/layout/Dialog';

const DialogContext = createContext(null);

/** Shows requested dialogs one at a time, in request order. */
export const DialogProvider = ({ children }) => {
  const [requests, setRequests] = useState([]);
  const [activeRequest] = requests;

  const confirm = useCallback(
    (options) =>
      new Promise((resolve) => setRequests((queued) => [...queued, { options, resolve }])),
    [],
  );

  const handleAnswer = (isConfirmed) => {
    setRequests((queued) => queued.filter((request) => request !== activeRequest));
    activeRequest.resolve(isConfirmed);
  };

  return (
    <DialogContext value={confirm}>
      {children}
      {activeRequest && <Dialog {...activeRequest.options} onAnswer={handleAnswer} />}
    </DialogContext>
  );
};

/**
 * Returns `confirm(options)`, which resolves to true when the member confirms.
 * `options` are the props of `Dialog`.
 */
export const useConfirm = () => useContext(DialogContext);
