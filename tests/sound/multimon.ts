import { execFileSync } from 'node:child_process';

import { wavBytes } from '@/tools/render/wav';

/** multimon-ng cannot follow fast code, so that is slowed to 20 WPM for it. */
export function multimon(take) {
  const speed = String(Math.min(1, 20 / take.wpm));
  const dit = String(Math.round(1200 / Math.min(20, take.wpm)));
  const raw = execFileSync(
    'sox',
    `-V1 -R -t wav - -t raw -e signed -b 16 -c 1 - gain -6 speed ${speed} rate 22050 norm -3 pad 0.5 3`.split(
      ' ',
    ),
    { input: wavBytes(take), maxBuffer: 2 ** 26 },
  );
  const options = `-q -a MORSE_CW -d ${dit} -g ${dit} -y -t raw -`.split(' ');
  return execFileSync('multimon-ng', options, {
    input: raw,
    encoding: 'utf8',
  }).trim();
}
