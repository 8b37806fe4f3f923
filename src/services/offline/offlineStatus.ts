import { create } from 'zustand';

/** How far a browser is with its copy of the site. `null` on a phone, where the app is installed whole. */
export type OfflineStatus = 'saving' | 'interrupted' | 'ready' | 'unavailable' | null;

export const useOfflineStatus = create<OfflineStatus>(() => null);
