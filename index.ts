import { realServices } from './adapters/services';
import { start } from './src/app/start';

start(realServices());
