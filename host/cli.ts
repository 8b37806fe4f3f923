import { join, resolve } from 'node:path';

import { Command } from 'commander';

import { CATALOG_PATH } from '../src/services/content/catalog';
import { addItem } from './add/add';
import { BOOK_FOLDER_HELP } from './add/bookFolder';
import type { Source } from './add/prepare';
import { checkSite } from './check';
import { portNumber, runCommand } from './command';
import { clearScratch } from './files';
import { LANGUAGE_NAMES, languagesOf } from './item';
import { describeStatus, readLibrary } from './library';
import { progressOn } from './progress';
import { publish, type PublishOptions } from './publish/publish';
import { requirePublished, serveSite } from './publish/serve';
import { quoted, Refusal } from './refusal';
import { barsApproval, findingsOf, reportOn } from './review/report';
import { type ReviewOptions, serveReview } from './review/server';

const EXAMPLES = `
Examples (in the project, begin with “npm run content --”):
  add video --tr yağmur.mov --en rain.mov --title-tr Yağmur --title-en Rain
  add picture kedi.jpg --caption-tr kedi.m4a --caption-en cat.m4a --title-tr Kedi --title-en Cat
  add book my-book --title-tr "Kırmızı Top" --title-en "The Red Ball"
  review
  publish /var/www/garden
  check /var/www/garden

Write a name that begins with a dash as ./-name.jpg.`;

type AddOptions = { titleTr: string; titleEn: string; id?: string; replace?: boolean };

function libraryOf(command: Command): string {
  return resolve(command.optsWithGlobals<{ folder: string }>().folder);
}

function siteOf(command: Command): string {
  return resolve(command.args[0] ?? join(libraryOf(command), 'site'));
}

function failOn(faults: readonly string[]): void {
  if (faults.length > 0) throw new Refusal(`Left out as unreadable:\n${faults.join('\n')}`);
}

async function add(command: Command, source: Source): Promise<void> {
  const { titleTr, titleEn, id, replace } = command.opts<AddOptions>();
  const addition = { source, title: { tr: titleTr, en: titleEn }, id, replace };
  const entry = await addItem(libraryOf(command), addition, progressOn(process.stderr));
  const report = await reportOn(entry);
  const languages = languagesOf(entry.item).map((language) => LANGUAGE_NAMES[language]);
  console.log(`Added the ${source.kind} ${quoted(entry.id)} in ${languages.join(' and ')}: ${entry.folder}`);
  for (const { file, text } of findingsOf(report)) console.log(`  ${file}: ${text}`);
  console.log(
    barsApproval(report)
      ? 'Cut out the flashing or hard shaking, then add it with --replace.'
      : 'Next: review.',
  );
}

async function list(command: Command): Promise<void> {
  const { entries, faults } = await readLibrary(libraryOf(command));
  const width = Math.max(...entries.map(({ id }) => id.length));
  for (const entry of entries) {
    const { kind, title } = entry.item;
    console.log(
      `${entry.id.padEnd(width)}  ${kind.padEnd(7)}  ${title.tr} / ${title.en}  [${describeStatus(entry)}]`,
    );
  }
  if (entries.length === 0) console.log('There are no items.');
  failOn(faults);
}

async function review(id: string | undefined, options: ReviewOptions, command: Command): Promise<void> {
  const { url } = await serveReview(libraryOf(command), { ...options, id });
  console.log(`Open this in a browser on this computer, and press Ctrl-C here when you are done:\n${url}`);
}

async function publishSite(command: Command): Promise<void> {
  const site = siteOf(command);
  const { version, editions, heldBack, withdrawn, faults } = await publish(
    libraryOf(command),
    site,
    new Date(),
    command.opts<PublishOptions>(),
  );
  for (const edition of editions) console.log(`Published  ${edition.entry.id}, version ${edition.version}`);
  for (const entry of heldBack) console.log(`Held back  ${entry.id}, ${describeStatus(entry)}`);
  for (const id of withdrawn) console.log(`Withdrawn  ${id}; phones that have it keep it`);
  console.log(`Catalog ${version} lists ${editions.length}: ${join(site, CATALOG_PATH)}`);
  failOn(faults);
}

async function check(command: Command): Promise<void> {
  const { file, good, faulty } = await checkSite(siteOf(command));
  for (const { id, kind, titleTr, titleEn, version, publishedAt } of good)
    console.log(
      `Good    ${id}: ${kind}, ${titleTr} / ${titleEn}, version ${version} of ${publishedAt.slice(0, 10)}`,
    );
  for (const { name, reasons } of faulty) console.log([`Faulty  ${name}`, ...reasons].join('\n          '));
  const summary = `The app can use ${good.length} of the ${good.length + faulty.length} in ${quoted(file)}.`;
  if (faulty.length > 0) throw new Refusal(summary);
  console.log(summary);
}

async function serve(command: Command): Promise<void> {
  const site = siteOf(command);
  await requirePublished(site);
  const { url } = await serveSite(site, command.opts<{ port: number }>().port);
  console.log(`Serving ${site} until Ctrl-C. Start or build the app with:\nEXPO_PUBLIC_CONTENT_URL=${url}`);
}

function declareAdding(program: Command): void {
  const group = program.command('add').description('add a video, picture or book, to wait for review');
  const kind = (usage: string, description: string): Command =>
    group
      .command(usage)
      .description(description)
      .requiredOption('--title-tr <text>', 'the Turkish title (required)')
      .requiredOption('--title-en <text>', 'the English title (required)')
      .option('--id <id>', 'its lasting name (default: from the English title)')
      .option('--replace', 'make a new version of the item of this kind and id');

  kind('video [file]', 'a video: one file for both languages, or one for each')
    .option('--tr <file>', 'the Turkish video')
    .option('--en <file>', 'the English video')
    .action(
      (file: string | undefined, { tr = file, en = file }: { tr?: string; en?: string }, command: Command) =>
        add(command, { kind: 'video', video: { tr, en } }),
    );
  kind('picture <file>', 'a picture, with or without spoken captions')
    .option('--caption-tr <file>', 'a recording of the Turkish caption')
    .option('--caption-en <file>', 'a recording of the English caption')
    .action((picture: string, options: { captionTr?: string; captionEn?: string }, command: Command) =>
      add(command, { kind: 'picture', picture, caption: { tr: options.captionTr, en: options.captionEn } }),
    );
  kind('book <folder>', 'a book, from a folder of pictures and recordings')
    .addHelpText('after', `\n${BOOK_FOLDER_HELP}`)
    .action((folder: string, _: unknown, command: Command) => add(command, { kind: 'book', folder }));
}

function declareProgram(name: string): Command {
  const program = new Command(name)
    .description('Adds, reviews and publishes the videos, pictures and books of Toddler Learning Garden.')
    .option('-f, --folder <path>', 'where items and their reviews are kept', 'content')
    .configureHelp({ showGlobalOptions: true })
    .showHelpAfterError('Add --help to see what it takes.')
    .addHelpText('after', EXAMPLES)
    .hook('preAction', (command) => clearScratch(libraryOf(command)))
    .exitOverride();
  declareAdding(program);
  program
    .command('list')
    .description('show each item and where its review stands')
    .action((_: unknown, command: Command) => list(command));
  program
    .command('review [id]')
    .description('approve or reject items one at a time, on a local page')
    .option('--reviewer <name>', 'fill in your name')
    .option('--port <number>', 'the port (default: any free one)', portNumber)
    .action(review);
  program
    .command('publish [site]')
    .description('write the approved items to a folder for a web server (default: site, inside --folder)')
    .option('--take-over', 'publish even over items that came from another content folder')
    .action((_site: unknown, _: unknown, command: Command) => publishSite(command));
  program
    .command('check [site]')
    .description('name each entry of a folder’s catalog that the app could not use, and why')
    .action((_site: unknown, _: unknown, command: Command) => check(command));
  program
    .command('serve [site]')
    .description('serve a published folder on this computer, to try it in the app')
    .option('--port <number>', 'the port', portNumber, 8090)
    .action((_site: unknown, _: unknown, command: Command) => serve(command));
  return program;
}

/** Takes the arguments after the command's name, and sets the exit code. Paths are from the working directory. */
export function main(argv: readonly string[], name: string = 'content'): Promise<void> {
  return runCommand(declareProgram(name), argv);
}
