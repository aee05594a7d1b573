export default {
  en: {
    title: 'Scan',
    input: 'Barcode scanner',
    hint: 'Hold the barcode inside the frame',
    typeCode: 'Type the code',
    enter: 'Enter',
    denied:
      'Tillwell may not use the camera. Type the code, or allow the camera in the device’s settings.',
    unavailable:
      'This device has no camera for scanning. Type the code, or use a USB or Bluetooth scanner.',
    openSettings: 'Allow',
    added: 'Added {name}. {quantity} in the cart.',
    chooseProduct: 'Which product is it?',
    unknownCode: 'No product has the code {code}. A manager can create it.',
  },
  de: {
    title: 'Scannen',
    input: 'Barcodescanner',
    hint: 'Halten Sie den Barcode in den Rahmen',
    typeCode: 'Code eintippen',
    enter: 'OK',
    denied:
      'Tillwell darf die Kamera nicht nutzen. Tippen Sie den Code ein oder erlauben Sie die Kamera in den Geräteeinstellungen.',
    unavailable:
      'Dieses Gerät hat keine Kamera zum Scannen. Tippen Sie den Code ein oder nutzen Sie einen USB- oder Bluetooth-Scanner.',
    openSettings: 'Erlauben',
    added: '{name} hinzugefügt. {quantity} im Warenkorb.',
    chooseProduct: 'Welcher Artikel ist es?',
    unknownCode:
      'Kein Artikel hat den Code {code}. Die Filialleitung kann ihn anlegen.',
  },
};
