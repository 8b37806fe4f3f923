import { describeWorkLeft } from '../queue';
import type { BoothLine } from '../server';
import type { TakeFault } from '../take';
import type { Draft } from '../takeStore';
import { type Microphone, openMicrophone } from './microphone';

type Step = 'ready' | 'recording' | 'saving';

const LONGEST_TAKE_SECONDS = 30;
/** How far the meter falls with each block of samples. It rises at once. */
const METER_FALL_DB = 0.1;

const FAULTS: Record<TakeFault, string> = {
  silent: 'That take is silent. Check the microphone, and record it again.',
  clipped: 'That take is clipped. Move back a little, or turn the microphone down.',
  noisy: 'That take is noisy. Come closer, or find a quieter room.',
};
const HINTS: Record<BoothLine['status'], string> = {
  waiting: 'Press Space, say the line, and press Space again.',
  changed: 'These words have changed since they were recorded.',
  recorded: 'This line is recorded. A new take replaces it only if you keep it.',
};
const KEYS: Record<string, string> = {
  ' ': 'main',
  p: 'play',
  r: 'retake',
  k: 'keep',
  arrowleft: 'previous',
  arrowright: 'next',
};

function element<Kind extends HTMLElement = HTMLButtonElement>(id: string): Kind {
  return document.getElementById(id) as Kind;
}

async function ask<Answer>(address: string, request?: RequestInit): Promise<Answer> {
  const response = await fetch(address, request).catch(() => {
    throw new Error('The booth has stopped. Start it again: every take that you kept is safe.');
  });
  if (!response.ok) throw new Error(await response.text());
  return (await response.json()) as Answer;
}

const player = new Audio();
const meter = element<HTMLMeterElement>('level');
let microphone: Microphone;
let lines: BoothLine[] = [];
let line: BoothLine;
let step: Step = 'ready';
let blocks: Float32Array<ArrayBuffer>[] = [];

function tell(message: string, kind: 'fine' | 'check' | 'barred'): void {
  Object.assign(element('status'), { textContent: message, className: kind });
}

function hasGoodTake(): boolean {
  return line.draft?.fault === null;
}

function show(next: Step): void {
  step = next;
  const fault = line.draft?.fault;
  const idle = step === 'ready';
  document.body.dataset.step = step;
  element('left').textContent = describeWorkLeft(lines);
  element('occasion').textContent = line.occasion;
  element('words').textContent = line.words;
  element('action').textContent = !idle ? 'Stop' : hasGoodTake() ? 'Keep' : fault ? 'Retake' : 'Record';
  element('seconds').textContent = '';
  element('main').disabled = step === 'saving';
  element('play').disabled = !idle || !(line.draft || line.status === 'recorded');
  element('retake').disabled = !idle || !line.draft;
  element('keep').disabled = !idle || !fault;
  element('previous').disabled = !idle || line === lines[0];
  element('next').disabled = !idle || line === lines.at(-1);
  if (!idle) tell(step === 'recording' ? 'Recording…' : 'Saving…', 'check');
  else if (fault) tell(FAULTS[fault], 'barred');
  else tell(line.draft ? 'That take is clean.' : HINTS[line.status], 'fine');
}

function goTo(next: BoothLine | undefined): void {
  player.pause();
  line = next ?? line;
  show('ready');
}

function play(): void {
  player.src = `audio/${line.name}?${Date.now()}`;
  // The promise is refused when the next key press stops the sound.
  player.play().catch(() => {});
}

async function record(): Promise<void> {
  player.pause();
  blocks = [];
  show('recording');
  await microphone.wake();
}

async function stop(): Promise<void> {
  show('saving');
  const address = `drafts/${line.name}?rate=${microphone.rate}`;
  const draft = await ask<Draft>(address, { method: 'PUT', body: new Blob(blocks) });
  if (draft.fault === 'silent') throw new Error(FAULTS.silent);
  line.draft = draft;
  show('ready');
  play();
}

async function keep(): Promise<void> {
  show('saving');
  await ask(`kept/${line.name}`, { method: 'POST' });
  Object.assign(line, { status: 'recorded', draft: null });
  goTo([...lines.slice(lines.indexOf(line)), ...lines].find(({ status }) => status !== 'recorded'));
}

async function attempt(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    show('ready');
    tell((error as Error).message, 'barred');
  }
}

function onSamples(block: Float32Array<ArrayBuffer>): void {
  const peak = block.reduce((most, sample) => Math.max(most, Math.abs(sample)), 1e-6);
  meter.value = Math.max(20 * Math.log10(peak), meter.value - METER_FALL_DB);
  if (step !== 'recording') return;
  const seconds = (blocks.push(block) * block.length) / microphone.rate;
  element('seconds').textContent = `${Math.floor(seconds)} s`;
  if (seconds > LONGEST_TAKE_SECONDS) void attempt(stop);
}

const ACTIONS: Record<string, () => unknown> = {
  main: () => (step === 'recording' ? stop() : hasGoodTake() ? keep() : record()),
  play,
  retake: record,
  keep,
  previous: () => goTo(lines[lines.indexOf(line) - 1]),
  next: () => goTo(lines[lines.indexOf(line) + 1]),
};

async function start(): Promise<void> {
  microphone = await openMicrophone(onSamples).catch(() => {
    throw new Error('The booth needs a microphone. Plug one in, allow this page to use it, and reload.');
  });
  lines = await ask<BoothLine[]>(`${location.pathname}/lines`);
  goTo(lines.find(({ draft }) => draft) ?? lines.find(({ status }) => status !== 'recorded') ?? lines[0]);
  for (const [id, action] of Object.entries(ACTIONS)) element(id).onclick = () => void attempt(action);
  addEventListener('keydown', (event) => {
    const id = KEYS[event.key.toLowerCase()];
    if (!id || event.ctrlKey || event.metaKey || event.altKey) return;
    // Space would also press the button that has the focus.
    event.preventDefault();
    (document.activeElement as HTMLElement).blur();
    if (!event.repeat) element(id).click();
  });
}

start().catch((error: Error) => tell(error.message, 'barred'));
