import { launchServerHere } from './server-here';

let server;

async function launch(env, now) {
  server = await launchServerHere(env, now);
  return server.url;
}

process.on('message', async ({ method, args }) => {
  const result = await (method === 'launch' ? launch(...args) : server[method](...args));
  process.send({ result });
});
process.on('disconnect', () => process.exit());
