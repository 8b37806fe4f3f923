import { bobi, declareLines, ela } from '@/kit/pure';

export const tellLines = declareLines('animals-name', {
  cat: ela('This is a cat.', 'Bak, burada bir kedi var.'),
  dog: ela('This is a dog.', 'Bak, burada bir köpek var.'),
  cow: ela('This is a cow.', 'Bak, burada bir inek var.'),
  sheep: ela('This is a sheep.', 'Bak, burada bir koyun var.'),
  horse: ela('This is a horse.', 'Bak, burada bir at var.'),
  pig: ela('This is a pig.', 'Bak, burada bir domuz var.'),
  duck: ela('This is a duck.', 'Bak, burada bir ördek var.'),
  rooster: ela('This is a rooster.', 'Bak, burada bir horoz var.'),
  frog: ela('This is a frog.', 'Bu yeşil bir kurbağa.'),
  owl: ela('This is an owl.', 'Bak, burada bir baykuş var.'),
});

export const askLines = declareLines('animals-find', {
  cat: bobi('Can you find the cat?', 'Hadi, şimdi kediyi bulalım!'),
  dog: bobi('Can you find the dog?', 'Hadi, şimdi köpeği bulalım!'),
  cow: bobi('Can you find the cow?', 'Hadi, şimdi ineği bulalım!'),
  sheep: bobi('Can you find the sheep?', 'Hadi, şimdi koyunu bulalım!'),
  horse: bobi('Can you find the horse?', 'Hadi, şimdi atı bulalım!'),
  pig: bobi('Can you find the pig?', 'Hadi, şimdi domuzu bulalım!'),
  duck: bobi('Can you find the duck?', 'Ördek nerede, göster bakalım!'),
  rooster: bobi('Can you find the rooster?', 'Hadi, şimdi horozu bulalım!'),
  frog: bobi('Can you find the frog?', 'Hadi, şimdi kurbağayı bulalım!'),
  owl: bobi('Can you find the owl?', 'Hadi, şimdi baykuşu bulalım!'),
});

export const inviteLines = declareLines('animals-invite', {
  touch: ela('Touch an animal and listen!', 'Bir hayvana dokun ve dinle!'),
});
