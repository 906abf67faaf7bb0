// As much of PostgreSQL's wire protocol as the console needs: postgresql.org/docs/current/protocol.html

export interface Message {
  /** Such as "Q" for a query; null for the start-up message, which has no type byte. */
  type: string | null;
  bytes: Buffer;
}

/** The length and the protocol version, or the length and the code of a cancel or TLS request. */
const START_UP_HEADER = 8;
const PROTOCOL_MAJOR = 3;

/** Splits what a client sends into messages. Ends at once for a client that asks for anything but a session. */
export async function* messagesOf(chunks: AsyncIterable<Buffer>): AsyncGenerator<Message, undefined> {
  let pending = Buffer.alloc(0);
  let typeBytes = 0;
  for await (const chunk of chunks) {
    pending = Buffer.concat([pending, chunk]);
    while (pending.length >= (typeBytes ? 5 : START_UP_HEADER)) {
      const length = typeBytes + pending.readUInt32BE(typeBytes);
      if (length < 5 || (!typeBytes && pending.readUInt16BE(4) !== PROTOCOL_MAJOR)) return;
      if (pending.length < length) break;
      yield { type: typeBytes ? pending.toString('latin1', 0, 1) : null, bytes: pending.subarray(0, length) };
      pending = pending.subarray(length);
      typeBytes = 1;
    }
  }
}

const READY_OUTSIDE_TRANSACTION = Buffer.from('Z\0\0\0\x05I', 'latin1');

export function endsOutsideTransaction(reply: Uint8Array): boolean {
  return READY_OUTSIDE_TRANSACTION.equals(reply.subarray(-READY_OUTSIDE_TRANSACTION.length));
}

/** An error that psql prints before it finds the connection closed. */
export function fatalError(text: string): Buffer {
  const message = Buffer.from(`E\0\0\0\0SFATAL\0C57P01\0M${text}\0\0`);
  message.writeUInt32BE(message.length - 1, 1);
  return message;
}
