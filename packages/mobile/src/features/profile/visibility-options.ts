import { VISIBILITIES, type Visibility } from '@shuttle-adda/domain';

export const VISIBILITY_TEXTS: Record<Visibility, { label: string; description: string }> = {
  public: { label: 'Public', description: 'Anyone can see your name, photo, city and results.' },
  events: {
    label: 'Players in my events',
    description:
      'Players in your games and tournaments, and their organisers and scorers. Others see “Hidden player”.',
  },
  private: {
    label: 'Only me',
    description:
      'You, and the organisers of tournaments that you enter. Others see “Hidden player”.',
  },
};

export const VISIBILITY_OPTIONS = VISIBILITIES.map((value) => ({
  value,
  ...VISIBILITY_TEXTS[value],
}));
