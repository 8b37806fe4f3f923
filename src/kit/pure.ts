// The part of the kit with no React Native in it, for lines, rules, layouts and drawings. Scripts can load it too.
export * from '@/constants/colors';
export * from '@/constants/languages';
export * from '@/constants/sizes';
export * from '@/constants/timing';
export * from '@/utils/art';
export * from '@/utils/framing';
export * from '@/utils/geometry';
export * from '@/utils/grid';
export * from '@/utils/outline';
export * from '@/utils/random';

export * from './calendar/calendar';
export * from './find/question';
export * from './fruit/fruitShapes';
export * from './game/gameLayout';
export { withoutGroundShadow } from './guides/art/features';
export * from './guides/pairLayout';
export * from './guides/portraits';
export * from './guides/poses';
export * from './motion/moves';
export * from './screen/stageLayout';
export type { GameProgress } from './stores/progress';
export * from './touch/nearest';
export { friendlyFace } from './visitors/face';
export * from './visitors/names';
export * from './visitors/visitorArt';
export * from './voice/line';
