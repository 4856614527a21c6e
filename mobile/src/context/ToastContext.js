import { createContext, useCallback, useContext, useEffect, useState } from 'react';

import Toast from '../components/layout/Toast';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, { tone = 'info' } = {}) => {
    setToast(message ? { message, tone } : null);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} tone={toast.tone} />}
    </ToastContext>
  );
};

/**
 * Returns `showToast(message, {tone})`, where `tone` is 'info', 'success' or 'error'.
 * A null `message` hides the current toast.
 */
export const useToast = () => useContext(ToastContext);
