import { bobi, declareLines, ela } from '@/kit/pure';

export const lines = declareLines('homes', {
  everyone: ela('Now everyone is home!', 'Herkes evine kavuştu!'),
});

export const askLines = declareLines('homes-ask', {
  dog: bobi('Where does the dog live?', 'Köpek nerede yaşar?'),
  cat: bobi('Where does the cat sleep?', 'Kedi nerede uyur?'),
  cow: bobi('Where does the cow live?', 'İnek nerede yaşar?'),
  sheep: bobi('Where does the sheep live?', 'Koyun nerede yaşar?'),
  pig: bobi('Where does the pig live?', 'Domuz nerede yaşar?'),
  hen: bobi('Where does the hen live?', 'Tavuk nerede yaşar?'),
  duck: bobi('Where does the duck live?', 'Ördek nerede yaşar?'),
  frog: bobi('Where does the frog live?', 'Kurbağa nerede yaşar?'),
  bird: bobi('Where does the bird live?', 'Kuş nerede yaşar?'),
  owl: bobi('Where does the owl live?', 'Baykuş nerede yaşar?'),
});

export const arrivalLines = declareLines('homes-arrival', {
  dog: ela('The dog lives in a kennel.', 'Köpek kulübede yaşar.'),
  cat: ela('The cat sleeps in a basket.', 'Kedi sepetinde uyur.'),
  cow: ela('The cow lives in a barn.', 'İnek ahırda yaşar.'),
  sheep: ela('The sheep lives in a field.', 'Koyun çayırda yaşar.'),
  pig: ela('The pig loves its muddy puddle.', 'Domuz çamura bayılır.'),
  hen: ela('The hen lives in a henhouse.', 'Tavuk kümeste yaşar.'),
  duck: ela('The duck lives on a pond.', 'Ördek gölde yaşar.'),
  frog: ela('The frog sits on a lily pad.', 'Kurbağa nilüfer yaprağında oturur.'),
  bird: ela('The bird lives in a nest.', 'Kuş yuvada yaşar.'),
  owl: ela('The owl lives in a tree.', 'Baykuş ağaç kovuğunda yaşar.'),
});
