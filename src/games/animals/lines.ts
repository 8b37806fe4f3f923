import { bobi, declareLines, ela } from '@/kit/pure';

export const tellLines = declareLines('animals-name', {
  cat: ela('This is a cat.', 'Bu bir kedi.'),
  dog: ela('This is a dog.', 'Bu bir köpek.'),
  cow: ela('This is a cow.', 'Bu bir inek.'),
  sheep: ela('This is a sheep.', 'Bu bir koyun.'),
  horse: ela('This is a horse.', 'Bu bir at.'),
  pig: ela('This is a pig.', 'Bu bir domuz.'),
  duck: ela('This is a duck.', 'Bu bir ördek.'),
  rooster: ela('This is a rooster.', 'Bu bir horoz.'),
  frog: ela('This is a frog.', 'Bu bir kurbağa.'),
  owl: ela('This is an owl.', 'Bu bir baykuş.'),
});

export const askLines = declareLines('animals-find', {
  cat: bobi('Can you find the cat?', 'Kedi nerede, göster bakalım!'),
  dog: bobi('Can you find the dog?', 'Köpeği bulabilir misin?'),
  cow: bobi('Can you find the cow?', 'Acaba inek nerede?'),
  sheep: bobi('Can you find the sheep?', 'Koyun nerede, göster bakalım!'),
  horse: bobi('Can you find the horse?', 'Atı bulabilir misin?'),
  pig: bobi('Can you find the pig?', 'Acaba domuz nerede?'),
  duck: bobi('Can you find the duck?', 'Ördek nerede, göster bakalım!'),
  rooster: bobi('Can you find the rooster?', 'Horozu bulabilir misin?'),
  frog: bobi('Can you find the frog?', 'Acaba kurbağa nerede?'),
  owl: bobi('Can you find the owl?', 'Baykuşu bulabilir misin?'),
});

export const inviteLines = declareLines('animals-invite', {
  touch: ela('Touch an animal and listen!', 'Bir hayvana dokun, sesini dinle!'),
});
