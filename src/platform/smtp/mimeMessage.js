import {Buffer} from 'buffer';
import {createMimeMessage} from 'mimetext/browser';

export function encodeBase64(text) {
  return Buffer.from(text).toString('base64');
}

/** mimetext neither encodes nor wraps a part's content. */
function wrapBase64(base64) {
  return base64.replace(/.{76}(?=.)/g, '$&\r\n');
}

/** mimetext puts the name between quotes as it is. */
function encodeFileName(name) {
  return /^[\w .()-]+$/.test(name) ? name : `=?utf-8?B?${encodeBase64(name)}?=`;
}

/**
 * Returns the message as ASCII. All of the user's text is Base64, so it can add
 * no header, and no line starts with the dot that would end the SMTP data.
 */
export function buildMimeMessage({from, to, subject, body, attachment}) {
  const message = createMimeMessage();
  message.setSender({name: from.name, addr: from.address});
  message.setRecipient({addr: to});
  message.setSubject(subject);
  message.addMessage({
    contentType: 'text/plain',
    encoding: 'base64',
    data: wrapBase64(encodeBase64(body.replace(/\r?\n/g, '\r\n'))),
  });
  if (attachment) {
    message.addAttachment({
      filename: encodeFileName(attachment.name),
      contentType: attachment.mimeType,
      data: wrapBase64(attachment.contentBase64),
    });
  }
  return message.asRaw();
}
