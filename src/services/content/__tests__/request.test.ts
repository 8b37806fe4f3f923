import { fetchText } from '../request';

it.each(['bytes', undefined] as const)(
  'joins a letter split between two pieces of a %s stream',
  async (type) => {
    const bytes = new TextEncoder().encode('Yağmur');
    const body = new ReadableStream({
      type,
      start(controller) {
        for (const piece of [bytes.slice(0, 3), bytes.slice(3)]) controller.enqueue(piece);
        controller.close();
      },
    });
    jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 200, headers: new Headers(), body });
    expect(await fetchText('https://host.example/catalog.json', 100, 1000)).toBe('Yağmur');
  },
);
