import { declareStrings } from '@/kit';

export const useStrings = declareStrings('car-wash', {
  en: { car: 'The car', soap: 'Soap', scrub: 'Sponge', rinse: 'Shower', dry: 'Towel' },
  tr: { car: 'Araba', soap: 'Sabun', scrub: 'Sünger', rinse: 'Duş başlığı', dry: 'Havlu' },
});
