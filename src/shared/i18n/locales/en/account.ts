export const account = {
  title: 'Sign-in',
  heading: 'Sign in to Sklyanka',
  why: 'Your cabinet, schedules, prescriptions and orders are kept in your account. No password: we send a code.',
  lapsed: 'Please sign in again. Your records and reminders are still on this phone.',
  another: {
    question: 'Sign in to another account?',
    consequence:
      'The records on this phone belong to {{address}}. In another account they are hidden and their reminders stop, until you sign in to that one again.',
    confirm: 'Switch account',
  },
  channel: 'Where to send the code',
  email: {
    name: 'E-mail',
    label: 'E-mail address',
    invalid: 'Enter an address such as name@example.ru',
    change: 'Use another address',
  },
  phone: {
    name: 'Phone',
    label: 'Phone number',
    invalid: 'Enter the whole number, such as +7 900 000-00-00',
    change: 'Use another number',
  },
  getCode: 'Get a code',
  enterCode: 'Enter the code',
  codeSent: 'We sent six digits to {{address}}. They work for 10 minutes.',
  codeUnconfirmed: 'The message to {{address}} may be late. Its code will work; if none comes, ask for a new one.',
  code: 'Code',
  wrongCode: 'Wrong or expired code. Check the digits or ask for a new one.',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'New code in {{seconds}} s',
  // A change of meaning here needs a new CONSENT_VERSION in core.
  consent: {
    title: 'Consent to processing health data',
    hint: 'Until you agree, nothing is synced. The records on this phone stay, and their reminders work.',
    what: {
      title: 'What you agree to',
      text: 'The operator records, stores and uses your e-mail address or phone number, name and city, and your health data: medicines, schedules, doses, readings, prescriptions with their photos, checks and orders. Enter other people’s only with their consent, or as their legal representative.',
    },
    why: {
      title: 'What for',
      text: 'To keep your records in your account, show them on your phones, warn you of recalls and reserve medicines.',
    },
    who: {
      title: 'Who else sees it',
      text: 'Only people whom you give access. A pharmacy sees what you reserve, but not who you are.',
    },
    until: {
      title: 'For how long',
      text: 'Until you withdraw your consent: delete your account in Settings, or write to the operator.',
    },
    agree: 'I agree',
    later: 'Not now',
    needed: 'Syncing and orders wait for your consent to processing health data. Nothing on this phone is lost.',
    open: 'Read the consent',
  },
  problems: {
    unreachable: 'The server cannot be reached. Check your connection and try again.',
    delivery_failed: 'We could not send the code. The fault is ours: try again later.',
    no_such_address: 'The mail service does not know this address. Check it and try again.',
    country_not_served: 'We do not send SMS to numbers of this country. Sign in by e-mail.',
    sms_limit_reached: 'We cannot send any more SMS today. Try again tomorrow.',
    unavailable: 'Our server is not working properly. Try again in a few minutes.',
    channel_unavailable: 'This way of signing in is not available. Choose the other one.',
    too_many_requests: 'Too many attempts. Wait 10 minutes and try again.',
  },
  about: {
    version: 'Version {{version}}',
    operator: {
      title: 'Operator of personal data',
      unnamed: 'The owner of this server has not given their name',
      unreachable: 'The operator’s details could not be loaded. Check your connection.',
    },
    privacy: {
      title: 'Your data',
      hint: 'Consent and privacy policy',
      phone: 'What the phone sends',
      onlyOurServer:
        'Your records go only to the operator’s server. To check medicines and find their texts, the app sends it their barcodes, batches and names; without your consent they are not tied to your account. Your location stays on the phone. There is no advertising.',
      packPhotos:
        'If you agree, the scanner sends the server a picture of each pack whose code holds no batch, to read the batch and expiry. It shows all that the camera sees, the pack’s code and serial number included, and carries no location. The server neither stores nor logs it, and the phone deletes it once you confirm or close the pack. You can turn this off in Settings.',
      mlKit:
        'On Android, codes are read by Google’s ML Kit library. It gives Google neither the picture nor the code, but it does send technical figures: the phone’s model, the app’s version, an installation identifier, and how often and how fast it ran. This cannot be switched off.',
      given: 'You agreed: {{when}}',
      notGiven: 'Not given. Without it, no record leaves this phone.',
      policy: 'Privacy policy',
      noPolicy: 'The operator has not published a policy yet.',
    },
    licences: {
      title: 'Licences',
      hint: 'Open-source libraries and map data',
      map: 'Map: © OpenMapTiles © OpenStreetMap contributors (ODbL), labelled in Noto Sans (OFL).',
      libraries: 'The app is built with these open-source libraries.',
    },
  },
}
