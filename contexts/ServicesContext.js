import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the services handed to <App>, plus those that launchApp builds on the database. */
export function useServices() {
  return useContext(ServicesContext);
}
