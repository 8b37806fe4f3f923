// `npm run content`. npm moves to the project's root, and the user's paths are from where they stood.
import { main } from './cli';

process.chdir(process.env.INIT_CWD ?? '.');
void main(process.argv.slice(2));
