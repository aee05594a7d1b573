export default {
  en: {
    title: 'Who is at the register?',
    greeting: 'Hello, {name}',
    enterPin: 'Enter your PIN',
    submit: 'Confirm PIN',
    digitCount: {one: '{count} digit entered', other: '{count} digits entered'},
    lockedFor: 'Locked for {seconds} s',
    lockedMessage: 'Too many wrong PINs. Try again in {seconds} s.',
    approvalTitle: 'A manager’s PIN is needed',
    approver: 'Who approves?',
  },
  de: {
    title: 'Wer ist an der Kasse?',
    greeting: 'Hallo, {name}',
    enterPin: 'Geben Sie Ihre PIN ein',
    submit: 'PIN bestätigen',
    digitCount: {
      one: '{count} Ziffer eingegeben',
      other: '{count} Ziffern eingegeben',
    },
    lockedFor: 'Noch {seconds} s gesperrt',
    lockedMessage: 'Zu viele falsche PINs. Warten Sie noch {seconds} s.',
    approvalTitle: 'Freigabe erforderlich',
    approver: 'Wer gibt frei?',
  },
};
