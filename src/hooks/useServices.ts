import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from './useRequiredContext';
import type { Services } from '@/services/services';
import type { Settings } from '@/services/settings.service';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSettings(): Settings {
  return useStore(useServices().settings.store);
}
