import {DomainError, MAX_MAILS_PER_MINUTE, MINUTE_MS} from '@tillwell/core';

export function createMailHandler({platform}, services) {
  const sendTimesByDeviceId = new Map();

  function countMail(deviceId) {
    const now = platform.clock.getTime();
    const sendTimes = (sendTimesByDeviceId.get(deviceId) ?? []).filter(
      time => Math.abs(now - time) < MINUTE_MS,
    );
    if (sendTimes.length >= MAX_MAILS_PER_MINUTE) {
      throw new DomainError(
        'tooManyRequests',
        `A device may send ${MAX_MAILS_PER_MINUTE} mails a minute`,
      );
    }
    sendTimesByDeviceId.set(deviceId, [...sendTimes, now]);
  }

  return async function sendMail({access, body}) {
    countMail(access.deviceId);
    try {
      await services.mail.sendWithAccount({...body, actorId: access.userId});
    } catch (error) {
      throw error.code === 'smtpAccountMissing'
        ? new DomainError('mailNotConfigured', 'The host has no SMTP account')
        : new DomainError('mailRefused', `Sending failed: ${error.code}`);
    }
  };
}
