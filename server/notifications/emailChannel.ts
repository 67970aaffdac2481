import {createTransport} from 'nodemailer';
import {SECOND_MS} from '../../domain/time';
import {isLoopbackHost} from '../http/address';
import type {Channel} from './channel';
import {composeEmail} from './emailContent';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

interface MailTransport {
  sendMail: (message: {
    to: string;
    subject: string;
    text: string;
  }) => Promise<unknown>;
}

export function createSmtpTransport(url: URL, from: string): MailTransport {
  const isLoopback = isLoopbackHost(url.hostname);
  return createTransport(
    {
      url: url.href,
      requireTLS: !isLoopback,
      // A local mail server's certificate is rarely valid for a loopback name.
      ignoreTLS: isLoopback,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from, headers: {'Auto-Submitted': 'auto-generated'}},
  );
}

export function createEmailChannel(transport: MailTransport): Channel {
  return {
    sendNotification: async notification => {
      await transport.sendMail({
        to: notification.recipient.email,
        ...composeEmail(notification),
      });
    },
  };
}
