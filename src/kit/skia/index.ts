// Kept apart from `@/kit`, so that only the screens that paint with Skia bring it in.
export { circlePath } from '@/utils/art';

export * from './painting';
export { SkiaPainting } from './SkiaPainting';
