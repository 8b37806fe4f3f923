import { main } from '../../../host/cli';

void main(process.argv.slice(2), 'learning-garden-content');
