import { createTransport } from "nodemailer";
import { ApiError } from "../../api-error.ts";

const SMTP_TIMEOUT_MS = 8000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with `mail_unavailable` when the message is not accepted for delivery. */
  sendMail: (message: MailMessage) => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendMail(message: MailMessage): Promise<void> {
    try {
      await transport.sendMail({ ...message, from: sender });
    } catch (error) {
      throw new ApiError("mail_unavailable", "The SMTP server did not accept the message", { cause: error });
    }
  }

  return { sendMail };
}
