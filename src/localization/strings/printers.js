export default {
  en: {
    title: 'Receipt printer',
    emptyTitle: 'Connect a receipt printer',
    emptyMessage:
      'Network printers that speak ESC/POS work, such as the Epson TM series. Without one, Print hands the receipt to another app.',
    addPrinter: 'Add printer',
    thisRegister: 'Printer of this register',
    addressHint:
      'To print its address, hold the printer’s feed button while you switch it on.',
    host: 'Network address',
    port: 'Port',
    paper: 'Paper width',
    paperHint: 'Choose “narrow” if the test print’s lines run over.',
    papers: {mm80: '80 mm', mm80Narrow: '80 mm, narrow', mm58: '58 mm'},
    autoPrint: 'Print automatically',
    autoPrintHint: 'A receipt after every sale and refund.',
    drawer: 'Open the cash drawer',
    drawerHint:
      'On cash payments and No sale, if it is plugged into the printer.',
    on: 'On',
    off: 'Off',
    removeTitle: 'Remove the printer?',
    removeMessage:
      'Waiting receipts are cancelled. You can still share receipts.',
    status: 'Status',
    testPrint: 'Test print',
    testPageHint:
      'If each dashed line fills exactly one line, the paper width is right.',
    testSent: 'The test page was sent to the printer.',
    ready: 'Printer',
    printing: 'Printing',
    offline: 'Offline',
    waiting: '{count} waiting',
    notPrinted: '{count} not printed',
    nothingWaiting: 'Nothing is waiting to be printed.',
    waitingHint: {
      one: '{count} receipt prints as soon as the printer answers. Keep selling; you can also share it from Orders.',
      other:
        '{count} receipts print as soon as the printer answers. Keep selling; you can also share them from Orders.',
    },
    dropped: {
      one: '{count} receipt was not printed. You can print it again from Orders.',
      other:
        '{count} receipts were not printed. You can print them again from Orders.',
    },
    dismiss: 'Dismiss',
    retryNow: 'Try now',
    cancelAll: 'Cancel all',
    cancelJob: 'Do not print: {title}',
    errors: {
      printerUnreachable:
        'The printer at {host} does not answer. Check that it is on and in the same network.',
    },
  },
  de: {
    title: 'Bondrucker',
    emptyTitle: 'Bondrucker verbinden',
    emptyMessage:
      'Geeignet sind Netzwerkdrucker mit ESC/POS, etwa die Epson-TM-Serie. Ohne Drucker übergibt „Drucken“ den Beleg an eine andere App.',
    addPrinter: 'Drucker hinzufügen',
    thisRegister: 'Drucker dieser Kasse',
    addressHint:
      'Der Drucker druckt seine Adresse, wenn Sie beim Einschalten die Vorschubtaste halten.',
    host: 'Netzwerkadresse',
    port: 'Port',
    paper: 'Papierbreite',
    paperHint: 'Wählen Sie „schmal“, wenn die Linien des Testdrucks umbrechen.',
    papers: {mm80: '80 mm', mm80Narrow: '80 mm, schmal', mm58: '58 mm'},
    autoPrint: 'Automatisch drucken',
    autoPrintHint: 'Ein Beleg nach jedem Verkauf und jeder Erstattung.',
    drawer: 'Kassenlade öffnen',
    drawerHint:
      'Bei Barzahlung und „Lade öffnen“, wenn sie am Drucker angeschlossen ist.',
    on: 'Ein',
    off: 'Aus',
    removeTitle: 'Drucker entfernen?',
    removeMessage:
      'Wartende Belege werden verworfen. Belege können Sie weiterhin teilen.',
    status: 'Status',
    testPrint: 'Testdruck',
    testPageHint:
      'Füllt jede gestrichelte Linie genau eine Zeile, stimmt die Papierbreite.',
    testSent: 'Die Testseite wurde an den Drucker gesendet.',
    ready: 'Drucker',
    printing: 'Druckt',
    offline: 'Offline',
    waiting: '{count} wartend',
    notPrinted: '{count} nicht gedruckt',
    nothingWaiting: 'Kein Beleg wartet auf den Druck.',
    waitingHint: {
      one: '{count} Beleg wird gedruckt, sobald der Drucker antwortet. Verkaufen Sie einfach weiter; unter „Verkäufe“ können Sie ihn auch teilen.',
      other:
        '{count} Belege werden gedruckt, sobald der Drucker antwortet. Verkaufen Sie einfach weiter; unter „Verkäufe“ können Sie sie auch teilen.',
    },
    dropped: {
      one: '{count} Beleg wurde nicht gedruckt. Unter „Verkäufe“ können Sie ihn erneut drucken.',
      other:
        '{count} Belege wurden nicht gedruckt. Unter „Verkäufe“ können Sie sie erneut drucken.',
    },
    dismiss: 'Ausblenden',
    retryNow: 'Jetzt versuchen',
    cancelAll: 'Alle verwerfen',
    cancelJob: 'Nicht drucken: {title}',
    errors: {
      printerUnreachable:
        'Der Drucker unter {host} antwortet nicht. Prüfen Sie, ob er eingeschaltet und im selben Netzwerk ist.',
    },
  },
};
