import { create } from 'zustand';

/**
 * The opacity of the black that the showing screen has laid over itself, from 0 to 1. A screen that dims keeps this
 * up to date, and sets it back to 0 as it goes. If the day's time ends there, the fade and Time's Up stay as dark.
 */
export const screenDimness = create<number>(() => 0);
