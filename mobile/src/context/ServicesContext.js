import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export const ServicesProvider = ({ services, children }) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

/**
 * Returns the platform services that the entry point passed to `App`.
 * @returns {typeof import('../services').default}
 */
export const useServices = () => useContext(ServicesContext);
