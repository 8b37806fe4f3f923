import { bobi, declareLines, ela } from '@/kit/voice/line';

/** For each visitor: its name, something about it, and its answers to the ball, the can and the season's toy. */
export const visitorLines = declareLines('garden', {
  hedgehogName: ela('A hedgehog has come to visit!', 'Bahçemize bir kirpi gelmiş!'),
  hedgehogFact: bobi('The hedgehog has a prickly back.', 'Kirpinin sırtı diken diken.'),
  hedgehogBall: ela('The hedgehog rolls like a ball!', 'Kirpi de top gibi yuvarlanıyor!'),
  hedgehogCan: ela('The hedgehog is having a drink.', 'Kirpi suyunu içiyor.'),
  hedgehogToy: bobi('The hedgehog wiggles its nose.', 'Kirpi burnunu oynatıyor.'),

  storkName: ela('A stork has come to visit!', 'Bahçemize bir leylek konmuş!'),
  storkFact: bobi('The stork has such long legs!', 'Leyleğin bacakları upuzun!'),
  storkBall: ela('The stork taps the ball back.', 'Leylek topu gagasıyla itti.'),
  storkCan: ela('The stork washes its feathers.', 'Leylek tüylerini yıkıyor.'),
  storkToy: bobi('The stork is doing a dance!', 'Leylek sevinçten dans ediyor!'),

  catName: ela('A cat has come to visit!', 'Bahçemize bir kedi gelmiş!'),
  catFact: bobi('The cat is my friend too.', 'Kedi de benim arkadaşım.'),
  catBall: ela('The cat pats the ball.', 'Kedi topa pati atıyor.'),
  catCan: ela('No bath for the cat, thanks!', 'Kedi ıslanmayı hiç sevmez!'),
  catToy: bobi('The cat wants to catch it!', 'Kedi yakalamak için zıplıyor!'),

  tortoiseName: ela('A tortoise has come to visit!', 'Bahçemize bir kaplumbağa gelmiş!'),
  tortoiseFact: bobi('The tortoise never hurries.', 'Kaplumbağa hiç acele etmez.'),
  tortoiseBall: ela('The ball bounced off its shell!', 'Top kaplumbağanın kabuğundan sekti!'),
  tortoiseCan: ela('Now its shell is shiny!', 'Kaplumbağanın kabuğu pırıl pırıl!'),
  tortoiseToy: bobi('The tortoise is smiling at us.', 'Kaplumbağa bize gülümsüyor.'),

  butterflyName: ela('A butterfly has come to visit!', 'Bahçemize bir kelebek gelmiş!'),
  butterflyFact: bobi('The butterfly has such pretty wings.', 'Kelebeğin kanatları rengârenk.'),
  butterflyBall: ela('The butterfly flutters over the ball.', 'Kelebek topun üstünde uçuyor.'),
  butterflyCan: ela('One drop is enough for a butterfly.', 'Kelebeğe bir damla su yeter.'),
  butterflyToy: bobi('The butterfly is dancing!', 'Kelebek pır pır dans ediyor!'),

  rabbitName: ela('A rabbit has come to visit!', 'Bahçemize bir tavşan gelmiş!'),
  rabbitFact: bobi('The rabbit has long ears, like me!', 'Tavşanın da kulakları uzun!'),
  rabbitBall: ela('The rabbit bounces like the ball!', 'Tavşan da top gibi zıplıyor!'),
  rabbitCan: ela('The rabbit is washing its ears.', 'Tavşan kulaklarını yıkıyor.'),
  rabbitToy: bobi('The rabbit hops for joy!', 'Tavşan sevinçten hopluyor!'),

  frogName: ela('A frog has come to visit!', 'Bahçemize bir kurbağa gelmiş!'),
  frogFact: bobi('The frog can jump so high!', 'Kurbağa çok yükseğe zıplar!'),
  frogBall: ela('The frog jumps over the ball!', 'Kurbağa topun üstünden atladı!'),
  frogCan: ela('Frogs love to be wet!', 'Kurbağalar suya bayılır!'),
  frogToy: bobi('The frog is singing for us!', 'Kurbağa bize şarkı söylüyor!'),

  squirrelName: ela('A squirrel has come to visit!', 'Bahçemize bir sincap gelmiş!'),
  squirrelFact: bobi('What a big, fluffy tail!', 'Sincabın kuyruğu ne kabarık!'),
  squirrelBall: ela("Squirrel, that's not a nut!", 'Sincap, o ceviz değil ki!'),
  squirrelCan: ela('The squirrel shakes its wet tail.', 'Sincap ıslak kuyruğunu sallıyor.'),
  squirrelToy: bobi('The squirrel is playing with us!', 'Sincap da bizimle oynuyor!'),
});
