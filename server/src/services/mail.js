import {DomainError} from '@tillwell/core';
import nodemailer from 'nodemailer';

// Below the devices' 8 s timeout, so that they learn of an unreachable SMTP server.
const SMTP_TIMEOUT_MS = 6000;

function createTransport({smtpUrl, mailFrom}) {
  return nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from: mailFrom, disableFileAccess: true, disableUrlAccess: true},
  );
}

function toMailAttachment({name, mimeType, contentBase64}) {
  return {
    filename: name,
    contentType: mimeType,
    content: Buffer.from(contentBase64, 'base64'),
  };
}

export function createMailService({config, logger}) {
  const transport = config.smtpUrl ? createTransport(config) : null;

  return {
    canSendMail: transport !== null,

    async sendMail({to, subject, body, attachment}) {
      if (!transport) {
        throw new DomainError('mailNotConfigured', 'SMTP_URL is not set');
      }
      try {
        await transport.sendMail({
          // As a string, `to` would be parsed as a list of addresses.
          to: {name: '', address: to},
          subject,
          text: body,
          attachments: attachment ? [toMailAttachment(attachment)] : [],
        });
      } catch (error) {
        logger.warn({err: error}, 'SMTP delivery failed');
        throw new DomainError(
          'mailRefused',
          `The SMTP server did not accept the message (${error.code})`,
        );
      }
    },
  };
}
