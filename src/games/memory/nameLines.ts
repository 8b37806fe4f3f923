import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('memory-game', {
  name: ela("Let's play with the cards!", 'Gel, kartları eşleştirelim!'),
});
