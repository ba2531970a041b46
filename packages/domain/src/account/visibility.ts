export const VISIBILITIES = ['public', 'events', 'private'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

/**
 * How a viewer is related to a player: `organiser` of a tournament that the player entered, or
 * `participant` (player or scorer) in the same game or tournament.
 */
export type ViewerRelation = 'self' | 'organiser' | 'participant' | 'stranger';

export function isProfileVisible(visibility: Visibility, relation: ViewerRelation): boolean {
  if (visibility === 'public' || relation === 'self' || relation === 'organiser') return true;
  return visibility === 'events' && relation === 'participant';
}
