import type { AddressInfo } from 'node:net';

import { buildApp } from './app';
import type { Config } from './config';
import { openDatabase } from './db/open';
import { onOwnThread } from './scores/reruns';
import { shutDownOnSignal } from './shutdown';

const ANSWERS_AT_LOCALHOST = ['127.0.0.1', '::1', '0.0.0.0', '::'];

function addressToOpen({ address, family, port }: AddressInfo): string {
  const host = family === 'IPv6' ? `[${address}]` : address;
  return `http://${ANSWERS_AT_LOCALHOST.includes(address) ? 'localhost' : host}:${port}`;
}

export async function serve(
  config: Config,
  webDir: string,
  bundle: URL,
): Promise<void> {
  const db = await openDatabase(config);
  const rerunner = onOwnThread(bundle);
  const app = await buildApp({ db, config, webDir, rerunner });
  shutDownOnSignal(app);

  await app.listen({ host: config.HOST, port: config.PORT });
  const address = addressToOpen(app.server.address() as AddressInfo);
  console.log(`Morse Code Pileup Trainer is at ${address}`);
}
