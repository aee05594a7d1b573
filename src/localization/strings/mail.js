export default {
  en: {
    dialogTitle: 'Send by email',
    to: 'Email address',
    subject: 'Subject',
    body: 'Message',
    attachmentHint: 'The document goes along as an attachment.',
    send: 'Send',
    sent: 'Email sent to {address}',
    shareInstead: 'Share instead',
    notSetUpOwner:
      'No mail account is set up yet. Add one in Settings, or share the document with another app.',
    notSetUpStaff:
      'No mail account is set up yet. The owner can add one in Settings. Until then, share the document with another app.',
    emptyTitle: 'Email receipts and reports',
    emptyMessage:
      'Add your shop’s mail account, and this register sends receipts, invoices and reports from your own address.',
    addAccount: 'Add mail account',
    sentByServer:
      'This register sends email through the shop’s server, so it needs no mail account of its own.',
    accountTitle: 'Mail account',
    accountSubtitle: 'Your mail provider lists these under “SMTP”.',
    fromAddress: 'Sender address',
    host: 'Outgoing mail server',
    port: 'Port',
    portWarning:
      'This register sends with SSL/TLS only, which is nearly always port 465. Ports 25 and 587 (STARTTLS) do not work.',
    username: 'User name',
    usernameHint: 'Often the same as the sender address.',
    password: 'Password',
    passwordHint:
      'Gmail and some others need an app password. It stays on this device.',
    passwordKeptHint: 'Leave this empty to keep the saved password.',
    removeTitle: 'Remove the mail account?',
    removeMessage:
      'Its password is deleted from this device. You can still share documents.',
    testTitle: 'Check the account',
    testHint: 'Sends a short message to {address}.',
    sendTest: 'Send test email',
    testSubject: 'Test email from Tillwell',
    testBody: 'Your register can send receipts and reports by email.',
    errors: {
      invalidHostName:
        'Enter only the name or address, without “://” or a port.',
      invalidPortNumber: 'Enter a number from 1 to 65535.',
      attachmentTooLarge:
        'This document is over {megabytes} MB, too large for an email. Share it instead.',
      smtpAccountMissing: 'No mail account is set up on this device.',
      smtpUnreachable:
        'No secure connection to the mail server. Check the internet connection, and the server and port in Settings.',
      smtpLoginRefused:
        'The mail server did not accept the user name or password. Check them in Settings.',
      smtpRecipientRefused:
        'The mail server refused this address. It said: {reply}',
      smtpRefused: 'The mail server refused the email. It said: {reply}',
    },
  },
  de: {
    dialogTitle: 'Per E-Mail senden',
    to: 'E-Mail-Adresse',
    subject: 'Betreff',
    body: 'Nachricht',
    attachmentHint: 'Das Dokument wird als Anhang mitgeschickt.',
    send: 'Senden',
    sent: 'E-Mail an {address} gesendet',
    shareInstead: 'Stattdessen teilen',
    notSetUpOwner:
      'Es ist noch kein E-Mail-Konto eingerichtet. Fügen Sie eines in den Optionen hinzu oder teilen Sie das Dokument mit einer anderen App.',
    notSetUpStaff:
      'Es ist noch kein E-Mail-Konto eingerichtet. Der Inhaber kann eines in den Optionen hinzufügen. Teilen Sie das Dokument bis dahin mit einer anderen App.',
    emptyTitle: 'Belege und Berichte per E-Mail',
    emptyMessage:
      'Fügen Sie das E-Mail-Konto Ihres Geschäfts hinzu. Dann sendet diese Kasse Belege, Rechnungen und Berichte von Ihrer eigenen Adresse.',
    addAccount: 'E-Mail-Konto hinzufügen',
    sentByServer:
      'Diese Kasse sendet E-Mails über den Server des Geschäfts und braucht kein eigenes E-Mail-Konto.',
    accountTitle: 'E-Mail-Konto',
    accountSubtitle: 'Ihr Anbieter nennt diese Angaben unter „SMTP“.',
    fromAddress: 'Absenderadresse',
    host: 'Postausgangsserver',
    port: 'Port',
    portWarning:
      'Diese Kasse sendet nur mit SSL/TLS, fast immer über Port 465. Die Ports 25 und 587 (STARTTLS) funktionieren nicht.',
    username: 'Benutzername',
    usernameHint: 'Oft dasselbe wie die Absenderadresse.',
    password: 'Passwort',
    passwordHint:
      'Gmail und einige andere verlangen ein App-Passwort. Es bleibt auf diesem Gerät.',
    passwordKeptHint: 'Leer lassen, um das gespeicherte Passwort zu behalten.',
    removeTitle: 'E-Mail-Konto entfernen?',
    removeMessage:
      'Das Passwort wird von diesem Gerät gelöscht. Dokumente können Sie weiterhin teilen.',
    testTitle: 'Konto prüfen',
    testHint: 'Sendet eine kurze Nachricht an {address}.',
    sendTest: 'Test-E-Mail senden',
    testSubject: 'Test-E-Mail von Tillwell',
    testBody: 'Ihre Kasse kann Belege und Berichte per E-Mail senden.',
    errors: {
      invalidHostName:
        'Geben Sie nur den Namen oder die Adresse ein, ohne „://“ und ohne Port.',
      invalidPortNumber: 'Geben Sie eine Zahl von 1 bis 65535 ein.',
      attachmentTooLarge:
        'Dieses Dokument ist größer als {megabytes} MB und passt in keine E-Mail. Teilen Sie es stattdessen.',
      smtpAccountMissing:
        'Auf diesem Gerät ist kein E-Mail-Konto eingerichtet.',
      smtpUnreachable:
        'Keine sichere Verbindung zum Mailserver. Prüfen Sie die Internetverbindung sowie Server und Port in den Optionen.',
      smtpLoginRefused:
        'Der Mailserver hat Benutzername oder Passwort nicht angenommen. Prüfen Sie beides in den Optionen.',
      smtpRecipientRefused:
        'Der Mailserver hat diese Adresse abgelehnt. Seine Antwort: {reply}',
      smtpRefused:
        'Der Mailserver hat die E-Mail abgelehnt. Seine Antwort: {reply}',
    },
  },
};
