// A browser shows any drawing in the same frame.
export { Drawing as LineArt } from './Drawing';
