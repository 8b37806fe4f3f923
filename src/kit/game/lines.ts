import { bobi, declareLines, ela } from '../voice/line';

/** For a right answer in any game. */
export const praiseLines = declareLines('praise', {
  found: ela('Yes, you found it!', 'Yaşasın, buldun işte!'),
  thatsIt: ela("That's the one, well done!", 'İşte bu, aferin sana!'),
  looked: ela('You looked so carefully!', 'Ne kadar dikkatli baktın!'),
  right: ela("Well done, that's right!", 'Aferin sana, çok doğru!'),
});

/** For a finished round in any game. */
export const cheerLines = declareLines('cheer', {
  together: ela('We did it together!', 'Hep birlikte başardık!'),
  allDone: bobi("Look, we're all done!", 'Yaşasın, hepsini bitirdik!'),
  clap: ela("All done, let's clap!", 'Bitirdik, kocaman bir alkış!'),
});
