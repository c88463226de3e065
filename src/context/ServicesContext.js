import { createContext, use } from "react";

export const ServicesContext = createContext(null);

/** Returns the device services described in docs/services.md. */
export function useServices() {
  return use(ServicesContext);
}
