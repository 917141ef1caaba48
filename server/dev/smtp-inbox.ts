import { once } from "node:events";
import type { AddressInfo } from "node:net";
import Fastify from "fastify";
import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server";
import { createSmtpMailer, type Mailer, type MailMessage } from "../src/modules/auth/mailer.ts";

// A sign-in code grants access to an account, so neither listener accepts connections from the network.
const LOOPBACK_HOST = "127.0.0.1";
const SENDER = "Waytale <no-reply@waytale.test>";

interface InboxMessage extends MailMessage {
  code: string | null;
}

interface SmtpInboxOptions {
  /** Defaults to a free port. The SMTP port is always a free one. */
  httpPort?: number;
  onMessage?: (message: InboxMessage) => void;
}

interface SmtpInbox {
  /** The production SMTP mailer, addressed to this inbox. */
  mailer: Mailer;
  smtpUrl: string;
  /** Serves `GET /messages/latest?to=ADDRESS`. */
  httpUrl: string;
  close: () => Promise<void>;
}

export async function startSmtpInbox({ httpPort = 0, onMessage }: SmtpInboxOptions = {}): Promise<SmtpInbox> {
  const latestMessageByAddress = new Map<string, InboxMessage>();

  async function storeMessage(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<void> {
    const { subject = "", text = "" } = await simpleParser(stream);
    for (const { address } of session.envelope.rcptTo) {
      const message = { to: address, subject, text, code: /\b\d{6}\b/.exec(text)?.[0] ?? null };
      latestMessageByAddress.set(address, message);
      onMessage?.(message);
    }
  }

  const httpServer = Fastify();
  httpServer.get<{ Querystring: { to?: string } }>("/messages/latest", (request, reply) => {
    const message = latestMessageByAddress.get(String(request.query.to).toLowerCase());
    return message ?? reply.code(404).send({ message: "No message for the address in the `to` parameter" });
  });
  const httpUrl = await httpServer.listen({ host: LOOPBACK_HOST, port: httpPort });

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      storeMessage(stream, session).then(() => callback(), callback);
    },
  });
  await once(smtpServer.listen(0, LOOPBACK_HOST), "listening");
  const { port: smtpPort } = smtpServer.server.address() as AddressInfo;
  const smtpUrl = `smtp://${LOOPBACK_HOST}:${smtpPort}`;

  async function closeServers(): Promise<void> {
    await httpServer.close();
    await new Promise<void>((resolve) => smtpServer.close(resolve));
  }

  return { mailer: createSmtpMailer(smtpUrl, SENDER), smtpUrl, httpUrl, close: closeServers };
}
