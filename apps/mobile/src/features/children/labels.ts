import {
  interestTagFor,
  listInWords,
  type Allergen,
  type Avatar,
  type Interest,
} from '@planner/shared';

export const AVATAR_PICTURES: Record<Avatar, string> = {
  fox: '🦊',
  bear: '🐻',
  rabbit: '🐰',
  panda: '🐼',
  lion: '🦁',
  frog: '🐸',
  koala: '🐨',
  penguin: '🐧',
  owl: '🦉',
  whale: '🐳',
};

export const childOption = ({
  id,
  name,
  avatar,
}: {
  id: string;
  name: string;
  avatar: Avatar;
}) => ({ value: id, label: name, picture: AVATAR_PICTURES[avatar] });

const INTEREST_PICTURES: Record<Interest, string> = {
  animals: '🐶',
  art: '🎨',
  balls: '⚽',
  building: '🧱',
  dinosaurs: '🦕',
  food: '🍓',
  movement: '👟',
  music: '🥁',
  nature: '🌿',
  numbers: '🔢',
  people: '👋',
  pretend: '👑',
  puzzles: '🧩',
  sensory: '🖐️',
  space: '🚀',
  stories: '📖',
  vehicles: '🚜',
  water: '💧',
};

/** For an interest from the chips or a typed one. */
export function interestPicture(interest: string): string {
  const tag = interestTagFor(interest);
  return tag ? INTEREST_PICTURES[tag] : '⭐';
}

export const allergensInWords = (allergens: readonly Allergen[]) =>
  listInWords(allergens.map((allergen) => (allergen === 'nuts' ? 'tree nuts' : allergen)));
