import type { FastifyInstance } from 'fastify';

import { SESSION_DAYS } from './accounts/sessions';
import type { Config } from './config';

/** The setting's schema admits no character that could end a tag or its attribute. */
const hostOf = ({ CONTACT_EMAIL: address }: Config): string =>
  address
    ? `whoever runs this server, at <a href="mailto:${address}">${address}</a>`
    : 'whoever runs this server';

/** A change to what the tables or the logs hold must be made here too. */
const pageFor = (config: Config): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy · Pileup Trainer</title>
<style>
  body { max-width: 40rem; margin: auto; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif; background: #0d0d0d; color: #eaeaea }
  a { color: #00e5ff }
</style>
<main>
<h1>Privacy</h1>
<p><a href="/">Pileup Trainer</a> has no advertising, analytics or cookies, and never uses the microphone. It talks to no server but this one.</p>

<h2>On your device</h2>
<p>Your settings, runs and call lists are kept on your device, and you need no account to practise. A phone’s own backup may include them. A run is sent to this server only if you publish it, or turn on automatic publishing. While you are signed in, opening a run’s review sends that run’s random id, to ask whether it is published. The app also sends the random id of an account that has played on your device, to ask whether the server still has it.</p>

<h2>On this server</h2>
<ul>
<li>An account has a random id, a username, a hash of its password, the time it was made, and the callsign that you give.</li>
<li>A sign-in is kept as a hash, until you sign out or it has gone unused for ${SESSION_DAYS} days. Signing out while offline removes it from your device only.</li>
<li>A published score has its total, its setup, its time and its run’s id. What you typed is sent so that the total can be checked, and is not kept. For a tape, the server keeps which calls you copied, the number of wrong entries, and whether you had heard it before.</li>
<li>To limit abuse, sign-ups, sign-ins and scores are counted under a hash of the network address, username or account. A count is erased within ${Math.ceil(config.RATE_LIMIT_WINDOW_SEC / 3600) + 1} hours.</li>
<li>The server’s log can hold a request’s time, route and network address.</li>
</ul>

<h2>What others see</h2>
<p>Anyone can see a published score, with your callsign and your account’s id. Anyone who has that id can ask whether it exists or was deleted. Your username is not shown. A tape’s board also says how many operators copied each call, without naming them.</p>

<h2 id="delete-account">Deleting your account</h2>
<p>Open <a href="/account">Account</a>, here or in the app, sign in, and press “Delete account”. That removes the account, its sign-ins and all its scores from the database at once. Its random id is kept, so that your other devices can learn of the deletion. You can delete single scores there too, which leaves the ids of the run, the score and its tape.</p>
<p>Traces of deleted data can stay in the database’s files until that space is used again. Logs and earlier backups of the server stay until its host erases them. If you have lost your password, or have a question, ask ${hostOf(config)}.</p>
</main>
</html>
`;

export function addPrivacyPage(app: FastifyInstance): void {
  const page = pageFor(app.config);
  app.get('/privacy', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(page),
  );
}
