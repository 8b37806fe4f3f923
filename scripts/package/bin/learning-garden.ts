import { join } from 'node:path';

import { runCommand } from '../../../host/command';
import { declareServing } from '../serveApp';

void runCommand(declareServing(join(__dirname, 'site')), process.argv.slice(2));
