import { createContext, useCallback, useContext, useState } from 'react';

import ReportSheet from '../components/safety/components/ReportSheet';

const ReportContext = createContext(null);

/** Holds the report sheet above the screens, so that it stays open when its chat ends. */
export const ReportProvider = ({ children }) => {
  const [request, setRequest] = useState(null);

  const reportMember = useCallback(
    (subject) =>
      new Promise((resolve) => {
        setRequest((previous) => ({
          key: (previous?.key ?? 0) + 1,
          subject,
          resolve,
          isVisible: true,
        }));
      }),
    [],
  );

  const handleFinish = (isReported) => {
    setRequest({ ...request, isVisible: false });
    request.resolve(isReported);
  };

  return (
    <ReportContext value={reportMember}>
      {children}
      {request && (
        <ReportSheet
          key={request.key}
          {...request.subject}
          isVisible={request.isVisible}
          onFinish={handleFinish}
        />
      )}
    </ReportContext>
  );
};

/** Returns `reportMember({userId, name, context})`, which resolves to whether a report was sent. */
export const useReportMember = () => useContext(ReportContext);
