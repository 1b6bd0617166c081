import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Services } from '../services/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
