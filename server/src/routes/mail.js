import {limitMails} from '../middleware/rateLimits.js';

export function createMailRoutes({mail}) {
  return {
    sendMail: {limiter: limitMails(), handle: ({body}) => mail.sendMail(body)},
  };
}
