import { drawingFaults, svgIn } from '../../../jest/drawingFaults';
import { PHONE_SCRIPTS, readBundle } from '../bundle';
import { Phone } from '../Phone';
import { launch } from '../tour';

export const viewsIn = (view) => [view, ...view.children.flatMap(viewsIn)];
export const tagsIn = (view) => viewsIn(view).map(({ tag }) => tag);

export async function tapAll(phone, ...taps) {
  for (const handle of taps) {
    await phone.tap(handle);
    await phone.wait(1500);
  }
}

/** Starts phones, and checks each one for errors and faulty drawings after its test. */
export function phonesOf(platform) {
  const bundle = readBundle(PHONE_SCRIPTS, platform);
  const phones = [];

  async function started(options = {}, ...taps) {
    const phone = new Phone({ platform, ...options });
    phones.push(phone);
    await launch(phone, bundle);
    await tapAll(phone, ...taps);
    return phone;
  }

  afterEach(() => {
    for (const { errors, views } of phones.splice(0)) {
      expect(errors).toEqual([]);
      expect([...views.pictures].flatMap((uri) => svgIn(uri) ?? []).flatMap(drawingFaults)).toEqual([]);
    }
  });

  return { bundle, phones, started };
}
