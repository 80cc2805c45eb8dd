interface PolicySection {
  title: string;
  paragraphs: readonly string[];
}

export const POLICY_SUMMARY =
  'Firn has no account and no server. Nothing that you log leaves this phone unless you share a file.';

/** States the same facts as docs/privacy.md, which is the page that the store listings link to. */
export const POLICY_SECTIONS: readonly PolicySection[] = [
  {
    title: 'What Firn stores',
    paragraphs: [
      'Your symptoms, day logs, photos, doses, medications, visits, test results, events and profile are kept in Firn’s private storage on this phone. They are left out of iCloud and Google backups.',
      'Your settings and reminder times are kept apart from them, and can be part of an iPhone’s own backup.',
      'The phone’s own encryption protects all of this. The app lock also hides it from anyone who holds your unlocked phone.',
    ],
  },
  {
    title: 'Files that you share',
    paragraphs: [
      'A backup is encrypted, and only your recovery code opens it. Reports and exports are not encrypted, so anyone who has the file can read it. You choose where each one goes.',
    ],
  },
  {
    title: 'Anonymous usage counts',
    paragraphs: [
      'Firn can send its publisher a random ID and events such as “a form was saved”. They never say what you logged. As with any request, the receiver sees the phone’s internet address.',
      'You can switch this off in Settings. Firn has no advertising, does not track you and sells nothing about you.',
    ],
  },
  {
    title: 'The error log',
    paragraphs: [
      'When something fails, Firn notes the time, its version and the place in its own code, but nothing that you entered. The log stays on this phone unless you share it. You can read or clear it in Settings.',
    ],
  },
  {
    title: 'Camera, reminders and watch',
    paragraphs: [
      'Firn uses the camera only when you add a photo, and stores photos without their location. Reminders never name a drug or a symptom. The phone checks your face or fingerprint, and Firn never sees either.',
      'An Apple Watch with Firn receives the names of your recent symptoms, and keeps what you log on it until the phone has it.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      'Your records stay until you delete them. “Delete all data” in Settings erases the whole journal and the error log, and so does removing Firn. Files that you have already shared or saved elsewhere are yours to delete.',
    ],
  },
  {
    title: 'Questions',
    paragraphs: ['The publisher’s contact details are on Firn’s page in the store where you got it.'],
  },
];
