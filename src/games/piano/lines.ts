import { bobi, declareLines, ela } from '@/kit/pure';

export const lines = declareLines('piano', {
  ask: bobi('Can you play us a song?', 'Bize bir şarkı çalar mısın?'),
});

export const applauseLines = declareLines('piano-applause', {
  song: ela('What a lovely song!', 'Ne güzel bir şarkı!'),
  played: ela('You played so nicely!', 'Ellerine sağlık, çok güzel çaldın!'),
  tail: bobi('Your music makes my tail wag!', 'Bak, kuyruğum bile dans ediyor!'),
});
