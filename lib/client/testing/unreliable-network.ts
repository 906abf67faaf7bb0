import type { Send } from './open-client';

export const FATES = [
  'delivered',
  'dropped',
  'replyLost',
  'repeated',
  /** The caller gives up, and the request reaches the server much later. */
  'arrivesLate',
  /** The server does the work at once, and the reply is held up. */
  'replyHeld',
  'unauthorized',
  'unavailable',
  /** Something between the app and the server refuses the whole request. */
  'blocked',
] as const;
export type Fate = (typeof FATES)[number];

const STATUS = { unauthorized: 401, unavailable: 503, blocked: 403 };

/** One tab's way to the server. Each request meets the next of `fates`, and is delivered once they run out. */
export function unreliableNetwork(deliver: Send, late: (() => Promise<unknown>)[]) {
  const network = {
    fates: [] as Fate[],
    /** Replies that wait for the test to let them through. */
    held: [] as (() => void)[],
    onHold: (): void => undefined,

    async send(url: string, init: RequestInit): Promise<Response> {
      const fate = network.fates.shift() ?? 'delivered';
      if (fate in STATUS) return new Response('', { status: STATUS[fate as keyof typeof STATUS] });
      if (fate === 'arrivesLate') late.push(() => deliver(url, init));
      if (fate === 'dropped' || fate === 'arrivesLate') throw new TypeError('fetch failed');
      if (fate === 'repeated') await deliver(url, init);
      const response = await deliver(url, init);
      if (fate === 'replyLost') throw new TypeError('fetch failed');
      if (fate === 'replyHeld') {
        await new Promise<void>((release) => {
          network.held.push(release);
          network.onHold();
        });
      }
      return response;
    },
  };
  return network;
}
