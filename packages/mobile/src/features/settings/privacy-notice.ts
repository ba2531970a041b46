import type { IconName } from '@/components/icon';

interface NoticeSection {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

/** Each sentence describes the code. Change it together with what the app stores or shares. */
export const PRIVACY_NOTICE: NoticeSection[] = [
  {
    icon: 'account',
    title: 'What we store',
    paragraphs: [
      'Your name, username, city, level and privacy choice, and your photo if you add one. We remove the location and camera details from every uploaded image.',
      'How you sign in: your email, your Google account’s id, or a scrambled form of your passcode. To slow down guessing, we count sign-in attempts for a few hours against a scrambled form of your username, email and network address.',
      'What you do here: games, bookings, venues, tournaments, entries, payment screenshots and references, results and your inbox. Payments happen in your UPI app; we never see your UPI PIN.',
    ],
  },
  {
    icon: 'eye',
    title: 'Who sees it',
    paragraphs: [
      'You choose who sees your profile: anyone, players in your events, or only you. The organiser of a tournament that you enter always sees it. To everyone else you are “Hidden player”, and your scores stay visible without your name.',
      'Your email is for you alone. A payment screenshot and reference are for you and the organiser. A booking’s name and phone number are for you and the venue’s owner.',
      'The games, venues and tournaments that you publish are public. An organiser’s UPI ID is shown to those who enter.',
    ],
  },
  {
    icon: 'location',
    title: 'Location and camera',
    paragraphs: [
      'If you share your location, it is sent to our server to sort games and courts by distance. It is never stored or logged. The pin of a venue that you list is stored and public.',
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
      'The app keeps your sign-in, and what you viewed in the last 7 days so that it opens without a connection. Signing out clears both. Scores that you record, and a payment reference that you type, stay on the device until they are sent.',
      'The city that you chose, your settings for location and reminders, and a random id stay after you sign out. That id is sent with your scores, so that one device scores a match at a time.',
    ],
  },
  {
    icon: 'delete',
    title: 'Deleting your account',
    paragraphs: [
      'Delete it in Settings at any time. That erases your profile, photo, email, sign-in details, payment screenshots and references, UPI ID and booking contact details at once.',
      'Past matches, and ranking points with the city where they counted, stay under “Deleted player”. The names and addresses of your venues, games and published tournaments are kept, without your own name.',
    ],
  },
];
