import { create } from 'zustand';

/** Whether the platform lets the app make sound yet. A phone always does. */
export const useSoundAllowed = create<boolean>(() => true);
