import {runExpo} from './runExpo';

await runExpo('dev/app', ['export', '--platform', 'web', '--no-minify']);
