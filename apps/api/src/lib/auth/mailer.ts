import { createTransport } from 'nodemailer';
import { unavailable } from '../outage';
import type { Settings } from '../settings';
import { CODE_MINUTES } from './lifetimes';

export type SendCode = (email: string, code: string) => Promise<void>;

export function createMailer({ smtpUrl, mailFrom }: Settings): SendCode {
  if (!smtpUrl) return async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
  });
  const from = mailFrom.includes('<') ? mailFrom : `Parenting Activity Planner <${mailFrom}>`;
  return async (email, code) => {
    try {
      await transport.sendMail({
        from,
        to: email,
        subject: `${code} is your sign-in code`,
        text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you didn’t ask for it, you can ignore this email.\n`,
      });
    } catch (error) {
      console.error(`A sign-in email could not be sent: ${(error as Error).message}`);
      throw unavailable('The email could not be sent. Check the address, or try again soon.');
    }
  };
}
