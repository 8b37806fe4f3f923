import { launch, stocked, world } from './device';

export const film = (more = {}) => stocked({ id: 'film', kind: 'video', ...more });
export const photo = (more = {}) => stocked({ id: 'photo', kind: 'picture', ...more });
export const tale = (more = {}) => stocked({ id: 'tale', kind: 'book', ...more });

export async function downloaded(...items: object[]) {
  world.host.publish(items);
  const app = await launch();
  await app.settles();
  return app;
}
