import { getItemAt, PLAYER_LEVELS, type Visibility } from '@shuttle-adda/domain';
import type { Context } from '../../packages/server/src/context';
import { signInWithPasscode } from '../../packages/server/src/modules/auth/passcode.service';
import type { ProfileInput } from '../../packages/server/src/modules/profile/profile.schemas';
import { saveProfile } from '../../packages/server/src/modules/profile/profile.service';

export const SEED_PASSCODE = 'shuttle123';

export type SeedUser = ProfileInput & { id: string };

export interface SeedUsers {
  player: SeedUser;
  organiser: SeedUser;
  scorer: SeedUser;
  owner: SeedUser;
  /** The other players, most of them in Hyderabad. */
  community: SeedUser[];
}

const COMMUNITY_NAMES = [
  'Sameer Patil',
  'Rohit Kulkarni',
  'Priya Menon',
  'Imran Hussain',
  'Sneha Iyer',
  'Arjun Reddy',
  'Kiran Shetty',
  'Manoj Joshi',
  'Tarun Das',
  'Vikram Naidu',
  'Jai Verma',
  'Anil Goud',
  'Yash Thakur',
  'Omkar Lad',
  'Dev Chauhan',
  'Nikhil Bose',
  'Farhan Ali',
  'Lata Krishnan',
  "Maria D'Souza",
  'Gurpreet Singh',
  'Divya Rao',
  'Harsha Vardhan',
  'प्रिया शर्मा',
  'முருகன்',
  'Venkata Satyanarayana Chakravarthy',
  'Tanvi Desai',
  'Zoya Khan',
  'Aditya Pillai',
  'Bhavna Jain',
  'Ritwik Sen',
  'Kavya Hegde',
  'Sandeep Yadav',
];

const HYDERABAD = { city: 'Hyderabad', state: 'Telangana' } as const;
const CITIES = [
  HYDERABAD,
  HYDERABAD,
  HYDERABAD,
  HYDERABAD,
  HYDERABAD,
  { city: 'Bengaluru', state: 'Karnataka' },
  { city: 'Warangal', state: 'Telangana' },
  { city: 'Pune', state: 'Maharashtra' },
] as const;
const VISIBILITY_BY_INDEX: Record<number, Visibility> = {
  9: 'events',
  13: 'private',
  27: 'private',
};

async function createUser(
  context: Context,
  name: string,
  username: string,
  overrides?: Partial<ProfileInput>,
): Promise<SeedUser> {
  const credentials = { mode: 'register', username, passcode: SEED_PASSCODE } as const;
  const { account } = await signInWithPasscode(context, credentials, 'seed');
  const profile: ProfileInput = {
    name,
    username,
    ...HYDERABAD,
    level: 'Open',
    visibility: 'public',
    ...overrides,
  };
  await saveProfile(context, account.id, profile);
  return { ...profile, id: account.id };
}

export async function seedUsers(context: Context): Promise<SeedUsers> {
  const community: SeedUser[] = [];
  for (const [index, name] of COMMUNITY_NAMES.entries()) {
    const firstName = /^[a-z]+/.exec(name.toLowerCase())?.[0] ?? 'player';
    community.push(
      await createUser(context, name, `${firstName}${index + 1}`, {
        ...getItemAt(CITIES, index % CITIES.length),
        // The first players are the strongest in the seeded tournaments.
        level: getItemAt(PLAYER_LEVELS, Math.max(0, 4 - Math.floor((index + 4) / 8))),
        visibility: VISIBILITY_BY_INDEX[index] ?? 'public',
      }),
    );
  }
  return {
    player: await createUser(context, 'Ananya Nair', 'ananya'),
    organiser: await createUser(context, 'Ravi Kumar', 'ravi'),
    scorer: await createUser(context, 'Meena Raj', 'meena'),
    owner: await createUser(context, 'Suresh Babu', 'suresh'),
    community,
  };
}
