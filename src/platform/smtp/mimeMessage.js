import {Buffer} from 'buffer';
import moment from 'moment';

/** No Base64 line contains "_", so no content can imitate it. */
const BOUNDARY = '=_tillwell_part';
/** At most 4 bytes each, which keeps an encoded word within RFC 2047's 75 characters. */
const ENCODED_WORD_PATTERN = /[^]{1,11}/gu;

export function encodeBase64(text) {
  return Buffer.from(text).toString('base64');
}

function encodeHeaderText(text) {
  return (text.match(ENCODED_WORD_PATTERN) ?? [])
    .map(word => `=?UTF-8?B?${encodeBase64(word)}?=`)
    .join('\r\n ');
}

/** RFC 2231 for any name that is not plain ASCII. */
function formatFileName(name) {
  if (/^[\w .()-]+$/.test(name)) {
    return `filename="${name}"`;
  }
  const hex = Buffer.from(name).toString('hex').toUpperCase();
  return hex
    .replace(/../g, '%$&')
    .match(/.{1,60}/g)
    .map((part, index) => `filename*${index}*=${index ? '' : "UTF-8''"}${part}`)
    .join(';\r\n ');
}

function formatPart(headers, base64) {
  return [
    `--${BOUNDARY}`,
    ...headers,
    'Content-Transfer-Encoding: base64',
    '',
    base64.replace(/.{76}(?=.)/g, '$&\r\n'),
  ].join('\r\n');
}

function formatAttachment({name, mimeType, contentBase64}) {
  if (
    !/^[\w.+-]+\/[\w.+-]+$/.test(mimeType) ||
    /[^A-Za-z\d+/=]/.test(contentBase64)
  ) {
    throw new Error('attachment.mimeType or contentBase64 is malformed');
  }
  return formatPart(
    [
      `Content-Type: ${mimeType}`,
      `Content-Disposition: attachment;\r\n ${formatFileName(name)}`,
    ],
    contentBase64,
  );
}

/**
 * Returns the text of the SMTP data. All of the user's text is encoded, so it
 * can add no header, and no line starts with the dot that would end the data.
 */
export function buildMimeMessage({
  id,
  time,
  from,
  to,
  subject,
  body,
  attachment,
}) {
  const date = moment.utc(time).locale('en');
  return [
    `Date: ${date.format('ddd, DD MMM YYYY HH:mm:ss ZZ')}`,
    `Message-ID: <${id}@${from.address.split('@')[1]}>`,
    `From: ${encodeHeaderText(from.name)} <${from.address}>`,
    `To: <${to}>`,
    `Subject: ${encodeHeaderText(subject)}`,
    'MIME-Version: 1.0',
    `Content-Type: multipart/mixed; boundary="${BOUNDARY}"`,
    '',
    formatPart(
      ['Content-Type: text/plain; charset=UTF-8'],
      encodeBase64(body.replace(/\r?\n/g, '\r\n')),
    ),
    ...(attachment ? [formatAttachment(attachment)] : []),
    `--${BOUNDARY}--`,
  ].join('\r\n');
}
