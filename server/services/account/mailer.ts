import { createTransport } from 'nodemailer';
import type { Profile } from '@/lib/contract';

export type MailLanguage = Profile['uiLanguage'];

export interface Mailer {
  sendResetLink(to: string, token: string, language: MailLanguage): Promise<void>;
}

const TIMEOUT_MS = 10_000;

const RESET_MAIL: Record<MailLanguage, { subject: string; before: string; after: string }> = {
  en: {
    subject: 'Reset your Hindu Panchang password',
    before: 'Namaste,\n\nOpen this link to choose a new password. It works once, for one hour.',
    after: 'If you did not ask for this, ignore this mail. Your password stays as it is.',
  },
  hi: {
    subject: 'हिंदू पंचांग का पासवर्ड बदलें',
    before: 'नमस्ते,\n\nनया पासवर्ड चुनने के लिए यह लिंक खोलें। यह लिंक एक घंटे तक और केवल एक बार काम करेगा।',
    after: 'यदि यह अनुरोध आपने नहीं किया है, तो इस ईमेल को अनदेखा करें। आपका पासवर्ड नहीं बदलेगा।',
  },
};

/** Sends through the operator's own mail server. Links lead to the web app at `appUrl`. */
export function createMailer(
  smtpUrl: string,
  appUrl: string,
  from = `no-reply@${new URL(appUrl).hostname}`,
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendResetLink(to, token, language) {
      const { subject, before, after } = RESET_MAIL[language];
      const link = `${appUrl.replace(/\/+$/, '')}/reset-password?token=${encodeURIComponent(token)}`;
      await transport.sendMail({
        from,
        to,
        subject,
        text: `${before}\n\n${link}\n\n${after}\n`,
        headers: { 'Content-Language': language },
      });
    },
  };
}
