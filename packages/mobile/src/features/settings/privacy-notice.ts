import type { ClientConfig } from '@/api/schema';
import type { IconName } from '@/components/icon';

interface NoticeSection {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

/** Each sentence describes the code. Change it together with what the app stores or shares. */
const FIXED_SECTIONS: NoticeSection[] = [
  {
    icon: 'account',
    title: 'What we store',
    paragraphs: [
      'Your name, username, city, level and privacy choice, and your photo if you add one. We remove the location and camera details from every uploaded image.',
      'How you sign in: your email, your Google account’s id, or a scrambled form of your passcode. To limit misuse, we count sign-in attempts and uploads for up to two hours against a scrambled form of your username, email, account id or network address.',
      'What you do here: games, bookings, venues, tournaments, entries, payment screenshots and references, results and your inbox. That includes a UPI ID, name or phone number that you type, also for a partner or a walk-in. Payments happen in your UPI app; we never see your UPI PIN.',
    ],
  },
  {
    icon: 'eye',
    title: 'Who sees it',
    paragraphs: [
      'You choose who sees your profile: anyone, players in your events, or only you. The organiser of a tournament that you enter always sees it. To everyone else you are “Hidden player”, and your scores stay visible without your name.',
      'Your email is for you alone. A payment screenshot and reference are for you and the organiser. A booking’s name and phone number are for you and the venue’s owner; we fill them in for your next booking.',
      'The games, venues and tournaments that you publish are public. An organiser’s UPI ID is shown to those who enter.',
    ],
  },
  {
    icon: 'location',
    title: 'Location and camera',
    paragraphs: [
      'If you share your location, it is sent to our server to sort games and courts by distance. It is never stored or logged. The pin of a venue that you list is stored and public, also when you set it from your location.',
      'The camera only reads players’ passes at check-in, and no picture is kept. On Android, Google’s barcode software reads them on the phone and may send Google figures about how well it runs.',
    ],
  },
  {
    icon: 'earth',
    title: 'Other companies',
    paragraphs: [
      'An email service delivers your codes. Google knows when you sign in with it. Mapbox sees your network address and the area that you view on a map, and on a phone the map is drawn by Google’s or Apple’s map software.',
      'We use no ads, analytics or push service.',
    ],
  },
  {
    icon: 'phoneDevice',
    title: 'On your device',
    paragraphs: [
      'The app keeps your sign-in, and what you viewed in the last 7 days so that it opens without a connection. Signing out clears both, but venue photos and copies of images that you chose can stay until you clear the app’s cache. Scores that you record stay on the device until they are sent. So do a payment screenshot and reference, unless you sign out first.',
      'The city that you chose, your settings for location, reminders and court ends, and a random id stay after you sign out. That id is sent with your scores, so that one device scores a match at a time.',
    ],
  },
  {
    icon: 'delete',
    title: 'Deleting your account',
    paragraphs: [
      'Delete it in Settings at any time. That erases your profile, photo, email, sign-in details, payment screenshots and references, UPI ID and booking contact details at once. A backup of our server keeps a copy until that backup is deleted.',
      'Past matches, and ranking points with the city where they counted, stay under “Deleted player”. The names and addresses of your venues, games and published tournaments are kept, without your own name.',
    ],
  },
];

/** A deployment that names no operator and no contact address has no section about them. */
export function buildPrivacyNotice({
  operatorName,
  contactEmail,
}: Partial<ClientConfig> = {}): NoticeSection[] {
  const paragraphs = [
    operatorName && `Shuttle Adda is run by ${operatorName}.`,
    contactEmail && `For a question or complaint about your data, write to ${contactEmail}.`,
  ].filter((paragraph): paragraph is string => Boolean(paragraph));
  if (paragraphs.length === 0) return FIXED_SECTIONS;
  return [{ icon: 'shield', title: 'Who we are', paragraphs }, ...FIXED_SECTIONS];
}
