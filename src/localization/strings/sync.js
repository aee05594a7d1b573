export default {
  en: {
    states: {
      serving: 'Server on',
      notServing: 'Server stopped',
      synced: 'Synced',
      syncing: 'Syncing',
      blocked: 'Connected',
      offline: 'Offline',
      revoked: 'Disconnected',
      failed: 'Sync failed',
      managerNeeded: 'Manager needed',
    },
    stateHints: {
      serving:
        'This tablet is the shop’s server. Keep it plugged in, on the shop’s network and with Tillwell open.',
      notServing:
        'The other registers cannot reach this tablet. Check its network, or change the port in its address under Settings.',
      blocked:
        'Everything has reached the server, except what waits for an approval.',
      synced: 'Everything on this register has reached the server.',
      syncing:
        'This register is exchanging changes with the server. You can keep selling.',
      offline:
        'The server cannot be reached. Keep selling: everything is saved here and is sent when the server is back.',
      revoked:
        'The server does not know this register any more. Its sales are safe here. The owner can join again with a new code under Settings.',
      failed:
        'The last sync did not finish, and is tried again shortly. If this lasts, check that this device and the server have free storage and the same version of Tillwell.',
      managerNeeded:
        'The server lacks earlier sales that this register holds. They are sent as soon as the owner or a manager signs in here.',
    },
    stateWithCount: '{state} · {count} waiting',
    needsReview: 'Needs review · {count}',
    show: 'Show',
    registerNumber: 'Register {number}',
    syncNow: 'Sync now',
    lastSynced: 'Last synced',
    progress: {up: 'Sent {done} of {total}', down: 'Loaded {done} of {total}'},
    address: 'Server address',
    changeAddress: 'Change address',
    addressHints: {
      server:
        'The address at which the other registers reach this tablet. Leave it empty to detect it.',
      client: 'For example 192.168.1.20:8470 or https://pos.example.com',
    },
    devices: 'Joined registers',
    noDevices: 'No other register has joined yet.',
    deviceSubtitle: 'Register {number} · joined {date}',
    thisDevice: 'This one',
    removed: 'Removed',
    revokeTitle: 'Remove “{name}”?',
    revokeMessage:
      'It can no longer send or receive anything. Sales that it has not sent stay on it until it joins again.',
    addDevice: 'Add a register',
    joinCodeMessage:
      'On the other device, open Tillwell, choose “Join a shop” and type this code.',
    joinCodeLifetime: 'The code works once, for {minutes} minutes.',
    joinTitle: 'Join a shop',
    joinMessage:
      'The owner gets a code under Settings, “Server and registers”, “Add a register”. After joining, you sign in with your PIN.',
    joinCode: 'Join code',
    deviceName: 'Name of this register',
    deviceNameHint:
      'The owner sees it in the list of registers, such as “Front counter”.',
    join: 'Join',
    replaceTitle: 'Replace the shop on this device?',
    replaceMessage:
      'This code belongs to another shop. “{name}” is saved as a backup, then removed from this device.',
    replace: 'Back up and replace',
    firstSyncTitle: 'Loading your shop',
    firstSyncMessage:
      'Products, staff and past orders are being copied to this register. After an interruption it continues where it stopped.',
    firstSyncErrors: {
      offline:
        'The server cannot be reached. Check that it is on and on the same network. Tillwell keeps trying.',
      revoked:
        'The server does not know this register any more. Enter a new code.',
      failed:
        'Loading stopped. Check that this device has free storage. Tillwell keeps trying.',
    },
    connecting: 'Connecting to the server',
    cancelJoin: 'Stop joining',
    cancelJoinTitle: 'Stop joining this shop?',
    cancelJoinMessage:
      'What has been loaded so far is removed from this device. The shop itself stays as it is.',
    keepLoading: 'Keep loading',
    locationTitle: 'Where is this register?',
    locationMessage: 'Its sales and stock count for this location.',
    standaloneTitle: 'This register works on its own',
    standaloneMessage:
      'With a server, several registers share products, stock and orders. Each keeps selling when the network is down.',
    changeMode: 'Change how this register works',
    options: {
      serve: {
        title: 'Make this tablet the server',
        message: 'Other registers on the shop’s network join it with a code.',
        action: 'Start server',
      },
      join: {
        title: 'Join another tablet or a computer',
        message: 'A new, empty server takes over this shop with all its data.',
        action: 'Join a shop',
      },
      stopServing: {
        title: 'Work on its own again',
        message: 'The shop stays on this tablet.',
        action: 'Stop server',
        question: 'Stop the server?',
        warning:
          'The other registers go offline. They keep selling, and send their sales when you start the server again.',
      },
      rejoin: {
        title: 'Join again, or join a new server',
        message: 'In the same shop, everything on this register is kept.',
        action: 'Enter a code',
      },
      becomeHost: {
        title: 'Replace a lost server',
        message:
          'This register holds a full copy of the shop and can take over.',
        action: 'Become the server',
        question: 'Make this tablet the server?',
        warning:
          'Do this only when the old server is gone for good. Every other register must then join this tablet with a new code.',
      },
      leave: {
        title: 'Work on its own',
        message: 'This register keeps a copy of the shop and stops syncing.',
        action: 'Leave the shop',
        question: 'Leave the shop?',
        warning:
          'From now on, the other registers do not see what is sold here, and this one does not see them.',
      },
    },
    errors: {
      invalidJoinCode:
        'Type the whole code, with the @ and the address after it.',
      wrongJoinCode:
        'This code is wrong, used or older than 10 minutes. Check it, or get a new one.',
      invalidAddress:
        'Check the address. It looks like 192.168.1.20:8470 or https://pos.example.com.',
      insecureAddress:
        'An address outside the shop’s network must start with https://.',
      hostUnreachable:
        'The server cannot be reached. Check that it is on and on the same network.',
      hostTimeout:
        'The server does not answer. Check that it is on and on the same network.',
      unavailable: 'The server is not ready. Try again in a moment.',
      internalError: 'The server could not do this. Try again in a moment.',
      invalidReply:
        'This address does not answer like a Tillwell server of the same version.',
      hostEmpty:
        'This server has no shop yet. Join it first with the tablet that holds your shop.',
      uploadInProgress:
        'Another register is still sending the shop to this server. Try again when it is done.',
      deviceRevoked:
        'The server does not know this register any more. Join again with a new code.',
      signInRequired:
        'Lock the register and sign in again while the server can be reached.',
      queueNotEmpty: {
        one: '{count} change has not reached the server yet. Sync it first.',
        other:
          '{count} changes have not reached the server yet. Sync them first.',
      },
      stillJoined: 'This register belongs to a server. Leave the shop first.',
      stillServing: 'This tablet is the server. Stop the server first.',
      noLocalAddress:
        'This tablet has no network address. Connect it to the shop’s Wi-Fi, or type its address.',
      requestTooLarge: 'This is too large to send through the server.',
      tooManyRequests:
        'Too many requests in a short time. Wait a minute, then try again.',
      mailNotConfigured: 'The server has no mail account.',
      mailRefused:
        'The server could not send the email. Check the address, or try again later.',
    },
  },
  de: {
    states: {
      serving: 'Server läuft',
      notServing: 'Server gestoppt',
      synced: 'Abgeglichen',
      syncing: 'Abgleich läuft',
      blocked: 'Verbunden',
      offline: 'Offline',
      revoked: 'Getrennt',
      failed: 'Abgleich gestört',
      managerNeeded: 'Filialleitung nötig',
    },
    stateHints: {
      serving:
        'Dieses Tablet ist der Server des Geschäfts. Lassen Sie es am Strom und im Netzwerk des Geschäfts, und lassen Sie Tillwell geöffnet.',
      notServing:
        'Die anderen Kassen erreichen dieses Tablet nicht. Prüfen Sie das Netzwerk oder ändern Sie in den Optionen den Port der Adresse.',
      blocked:
        'Alles ist beim Server angekommen, außer dem, was auf eine Freigabe wartet.',
      synced: 'Alles von dieser Kasse ist beim Server angekommen.',
      syncing:
        'Diese Kasse tauscht Änderungen mit dem Server aus. Sie können weiter verkaufen.',
      offline:
        'Der Server ist nicht erreichbar. Verkaufen Sie weiter: Alles wird hier gespeichert und gesendet, sobald er wieder da ist.',
      revoked:
        'Der Server kennt diese Kasse nicht mehr. Ihre Verkäufe sind hier sicher. Der Inhaber kann sie in den Optionen mit einem neuen Code wieder verbinden.',
      failed:
        'Der letzte Abgleich wurde nicht fertig und wird gleich wiederholt. Bleibt es dabei, prüfen Sie, ob dieses Gerät und der Server freien Speicher und dieselbe Tillwell-Version haben.',
      managerNeeded:
        'Dem Server fehlen frühere Verkäufe, die auf dieser Kasse liegen. Sie werden gesendet, sobald sich hier der Inhaber oder die Filialleitung anmeldet.',
    },
    stateWithCount: '{state} · {count} offen',
    needsReview: 'Zu prüfen · {count}',
    show: 'Anzeigen',
    registerNumber: 'Kasse {number}',
    syncNow: 'Jetzt abgleichen',
    lastSynced: 'Letzter Abgleich',
    progress: {
      up: '{done} von {total} gesendet',
      down: '{done} von {total} geladen',
    },
    address: 'Serveradresse',
    changeAddress: 'Adresse ändern',
    addressHints: {
      server:
        'Unter dieser Adresse erreichen die anderen Kassen dieses Tablet. Bleibt das Feld leer, wird sie erkannt.',
      client: 'Zum Beispiel 192.168.1.20:8470 oder https://pos.example.com',
    },
    devices: 'Verbundene Kassen',
    noDevices: 'Noch ist keine weitere Kasse verbunden.',
    deviceSubtitle: 'Kasse {number} · seit {date}',
    thisDevice: 'Diese',
    removed: 'Entfernt',
    revokeTitle: '„{name}“ entfernen?',
    revokeMessage:
      'Die Kasse kann dann nichts mehr senden oder empfangen. Nicht gesendete Verkäufe bleiben auf ihr, bis sie wieder beitritt.',
    addDevice: 'Kasse hinzufügen',
    joinCodeMessage:
      'Öffnen Sie Tillwell auf dem anderen Gerät, wählen Sie „Einem Geschäft beitreten“ und geben Sie diesen Code ein.',
    joinCodeLifetime: 'Der Code gilt einmal, {minutes} Minuten lang.',
    joinTitle: 'Einem Geschäft beitreten',
    joinMessage:
      'Den Code erhält der Inhaber unter Optionen, „Server und Kassen“, „Kasse hinzufügen“. Nach dem Beitritt melden Sie sich mit Ihrer PIN an.',
    joinCode: 'Beitrittscode',
    deviceName: 'Name dieser Kasse',
    deviceNameHint: 'Er steht in der Liste der Kassen, etwa „Theke vorn“.',
    join: 'Beitreten',
    replaceTitle: 'Das Geschäft auf diesem Gerät ersetzen?',
    replaceMessage:
      'Dieser Code gehört zu einem anderen Geschäft. „{name}“ wird gesichert und dann von diesem Gerät entfernt.',
    replace: 'Sichern und ersetzen',
    firstSyncTitle: 'Ihr Geschäft wird geladen',
    firstSyncMessage:
      'Artikel, Personal und bisherige Verkäufe werden auf diese Kasse kopiert. Nach einer Unterbrechung geht es an derselben Stelle weiter.',
    firstSyncErrors: {
      offline:
        'Der Server ist nicht erreichbar. Prüfen Sie, ob er läuft und im selben Netzwerk ist. Tillwell versucht es weiter.',
      revoked:
        'Der Server kennt diese Kasse nicht mehr. Geben Sie einen neuen Code ein.',
      failed:
        'Das Laden wurde unterbrochen. Prüfen Sie, ob dieses Gerät freien Speicher hat. Tillwell versucht es weiter.',
    },
    connecting: 'Verbindung zum Server wird aufgebaut',
    cancelJoin: 'Beitritt abbrechen',
    cancelJoinTitle: 'Den Beitritt abbrechen?',
    cancelJoinMessage:
      'Was bisher geladen wurde, wird von diesem Gerät entfernt. Das Geschäft selbst bleibt unverändert.',
    keepLoading: 'Weiter laden',
    locationTitle: 'Wo steht diese Kasse?',
    locationMessage:
      'Ihre Verkäufe und ihr Bestand zählen für diesen Standort.',
    standaloneTitle: 'Diese Kasse arbeitet allein',
    standaloneMessage:
      'Mit einem Server teilen sich mehrere Kassen Artikel, Bestand und Verkäufe. Jede verkauft auch ohne Netzwerk weiter.',
    changeMode: 'Betriebsart ändern',
    options: {
      serve: {
        title: 'Dieses Tablet zum Server machen',
        message:
          'Andere Kassen im Netzwerk des Geschäfts treten mit einem Code bei.',
        action: 'Server starten',
      },
      join: {
        title: 'Einem anderen Tablet oder Computer beitreten',
        message:
          'Ein neuer, leerer Server übernimmt dieses Geschäft mit allen Daten.',
        action: 'Geschäft beitreten',
      },
      stopServing: {
        title: 'Wieder allein arbeiten',
        message: 'Das Geschäft bleibt auf diesem Tablet.',
        action: 'Server stoppen',
        question: 'Den Server stoppen?',
        warning:
          'Die anderen Kassen gehen offline. Sie verkaufen weiter und senden ihre Verkäufe, wenn Sie den Server wieder starten.',
      },
      rejoin: {
        title: 'Erneut oder einem neuen Server beitreten',
        message: 'Im selben Geschäft bleibt alles auf dieser Kasse erhalten.',
        action: 'Code eingeben',
      },
      becomeHost: {
        title: 'Einen verlorenen Server ersetzen',
        message:
          'Diese Kasse hat eine vollständige Kopie des Geschäfts und kann übernehmen.',
        action: 'Zum Server machen',
        question: 'Dieses Tablet zum Server machen?',
        warning:
          'Tun Sie das nur, wenn der alte Server endgültig ausfällt. Jede andere Kasse muss diesem Tablet dann mit einem neuen Code beitreten.',
      },
      leave: {
        title: 'Allein arbeiten',
        message:
          'Diese Kasse behält eine Kopie des Geschäfts und gleicht nicht mehr ab.',
        action: 'Geschäft verlassen',
        question: 'Das Geschäft verlassen?',
        warning:
          'Die anderen Kassen sehen dann nicht mehr, was hier verkauft wird, und umgekehrt.',
      },
    },
    errors: {
      invalidJoinCode:
        'Geben Sie den ganzen Code ein, mit dem @ und der Adresse dahinter.',
      wrongJoinCode:
        'Dieser Code ist falsch, benutzt oder älter als 10 Minuten. Prüfen Sie ihn oder holen Sie einen neuen.',
      invalidAddress:
        'Prüfen Sie die Adresse. Sie sieht aus wie 192.168.1.20:8470 oder https://pos.example.com.',
      insecureAddress:
        'Eine Adresse außerhalb des eigenen Netzwerks muss mit https:// beginnen.',
      hostUnreachable:
        'Der Server ist nicht erreichbar. Prüfen Sie, ob er läuft und im selben Netzwerk ist.',
      hostTimeout:
        'Der Server antwortet nicht. Prüfen Sie, ob er läuft und im selben Netzwerk ist.',
      unavailable:
        'Der Server ist nicht bereit. Versuchen Sie es gleich noch einmal.',
      internalError:
        'Der Server konnte das nicht ausführen. Versuchen Sie es gleich noch einmal.',
      invalidReply:
        'Unter dieser Adresse antwortet kein Tillwell-Server derselben Version.',
      hostEmpty:
        'Auf diesem Server liegt noch kein Geschäft. Treten Sie ihm zuerst mit dem Tablet bei, auf dem Ihr Geschäft liegt.',
      uploadInProgress:
        'Eine andere Kasse sendet das Geschäft noch an diesen Server. Versuchen Sie es danach noch einmal.',
      deviceRevoked:
        'Der Server kennt diese Kasse nicht mehr. Treten Sie mit einem neuen Code wieder bei.',
      signInRequired:
        'Sperren Sie die Kasse und melden Sie sich neu an, während der Server erreichbar ist.',
      queueNotEmpty: {
        one: '{count} Änderung ist noch nicht beim Server. Gleichen Sie zuerst ab.',
        other:
          '{count} Änderungen sind noch nicht beim Server. Gleichen Sie zuerst ab.',
      },
      stillJoined:
        'Diese Kasse gehört zu einem Server. Verlassen Sie zuerst das Geschäft.',
      stillServing:
        'Dieses Tablet ist der Server. Stoppen Sie zuerst den Server.',
      noLocalAddress:
        'Dieses Tablet hat keine Netzwerkadresse. Verbinden Sie es mit dem WLAN des Geschäfts oder geben Sie seine Adresse ein.',
      requestTooLarge: 'Das ist zu groß, um es über den Server zu senden.',
      tooManyRequests:
        'Zu viele Anfragen in kurzer Zeit. Warten Sie eine Minute und versuchen Sie es dann noch einmal.',
      mailNotConfigured: 'Der Server hat kein E-Mail-Konto.',
      mailRefused:
        'Der Server konnte die E-Mail nicht senden. Prüfen Sie die Adresse oder versuchen Sie es später noch einmal.',
    },
  },
};
