// Kept apart from `@/kit`, so that only the screens that paint with Skia bring it in.
export * from './painting';
export { SkiaPainting } from './SkiaPainting';
