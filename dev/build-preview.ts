import { runExpo } from '../scripts/expo-cli';
import { publishCanvasKit } from './canvaskit';

publishCanvasKit();
void runExpo(['export', '--platform', 'web'], { cwd: __dirname });
