import {createNodeSockets} from './sockets';

// ESC and GS commands with their arguments, as far as the app sends them.
const COMMAND_PATTERN =
  // eslint-disable-next-line no-control-regex
  /\x1b@|\x1c\.|\x1b[MEta][^]|\x1d[!hwHV][^]|\x1dkI[^]\{B[\w -]+|\x1bp[^]{3}/g;
export const DRAWER_PULSE = '\x1bp\x00';

/** Returns what a printer would put on paper, decoded as Latin-1. */
export function getPrintedLines(bytes) {
  return Buffer.from(bytes)
    .toString('latin1')
    .replace(COMMAND_PATTERN, '')
    .split('\n');
}

/** A raw printer on loopback that records the bytes of each connection in `jobs`. */
export async function startFakePrinter() {
  const jobs = [];
  const listen = port =>
    createNodeSockets().listen({port}, socket => {
      const chunks = [];
      socket.on('data', chunk => chunks.push(chunk));
      socket.on('end', () => jobs.push(Buffer.concat(chunks)));
    });
  let server = await listen(0);
  const {port} = server;
  return {
    jobs,
    address: {host: '127.0.0.1', port},
    switchOff: () => server.close(),
    async switchOn() {
      server = await listen(port);
    },
  };
}
