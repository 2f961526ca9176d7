import { compileEngine } from './compile';

compileEngine();
