import type { Characteristic, Goal, LearningArea } from './eyfs';
import type { Hazard } from './hazards';
import type {
  AgeBand,
  Allergen,
  ENERGY_LEVELS,
  MESS_LEVELS,
  Season,
  Setting,
  Skill,
  TimeSlot,
  WeatherKind,
} from './vocabulary';

/** A real educator's sign-off. It is present only while the signed text is unchanged. */
export interface Credit {
  role: 'writer' | 'reviewer';
  name: string;
  qualification: string;
}

/** What the catalogue adds to the fields that a family's own activity has. */
export interface CatalogueDetails {
  emoji: string;
  summary: string;
  prepMinutes: number;
  mess: (typeof MESS_LEVELS)[number];
  energy: (typeof ENERGY_LEVELS)[number];
  weatherOk: WeatherKind[];
  seasons: Season[];
  keywords: string[];
  say: string;
  easier: string;
  harder: string;
  why: string;
  learningAreas: LearningArea[];
  goals: Goal[];
  characteristic: Characteristic;
  needs: Skill[];
  hazards: Hazard[];
  allergens: Allergen[];
  safety?: string;
}

export interface Activity extends Partial<CatalogueDetails> {
  id: string;
  source: 'catalogue' | 'custom';
  version: number;
  title: string;
  steps: string[];
  materials: string[];
  minutes: number;
  minAgeMonths: number;
  maxAgeMonths: number;
  timeSlots: TimeSlot[];
  setting: Setting;
  /** The first is the main interest. */
  interestTags: string[];
  credit?: Credit;
  /** No longer offered, though memories and favourites still open it. */
  withdrawn?: boolean;
}

export interface AreaGuide {
  area: LearningArea;
  band: AgeBand;
  notice: string;
  ways: string[];
  activityIds: string[];
  credit?: Credit;
}

export interface CharacteristicGuide {
  characteristic: Characteristic;
  title: string;
  meaning: string;
  notice: string;
  help: string;
}

/** The built catalogue, as the app bundles it. */
export interface Catalogue {
  /** Changes whenever any of the content does. */
  version: string;
  activities: Activity[];
  guides: AreaGuide[];
  characteristics: CharacteristicGuide[];
  /** Whole SVG documents by emoji. */
  pictures: Record<string, string>;
}
