import type { GatedFeature, LearningArea } from '@planner/shared';
import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Today: undefined;
  Browse: undefined;
  Memories: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddChild: undefined;
  EditChild: { id: string };
  Ideas: undefined;
  HiddenIdeas: undefined;
  Activity: { id: string };
  NewActivity: undefined;
  EditActivity: { id: string };
  AreaGuide: { area: LearningArea };
  HowChildrenLearn: undefined;
  About: undefined;
  ShareLinks: undefined;
  NewShareLink: undefined;
  DeleteAccount: undefined;
  Paywall: { feature?: GatedFeature } | undefined;
  NewMemory: { activityId?: string } | undefined;
  Recap: { childId: string; month: string };
  Export: { childId?: string; month?: string } | undefined;
  Memory: { id: string };
  EditMemory: { id: string };
  RecentlyDeleted: undefined;
  Gallery: undefined;
};

// Types `useNavigation()` everywhere, so that screens need not import from this folder.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** Addresses on the web, and deep links on a phone. A link always has the tabs to go back to. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['activityplanner://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      Tabs: {
        screens: { Today: '', Browse: 'browse', Memories: 'memories', Settings: 'settings' },
      },
      AddChild: 'add-child',
      EditChild: 'child/:id',
      Ideas: 'ideas',
      HiddenIdeas: 'hidden-ideas',
      Activity: 'activity/:id',
      NewActivity: 'new-activity',
      EditActivity: 'activity/:id/edit',
      AreaGuide: 'learning/:area',
      HowChildrenLearn: 'learning',
      About: 'about',
      ShareLinks: 'share-links',
      NewShareLink: 'share-links/new',
      DeleteAccount: 'delete-account',
      Paywall: 'plans',
      NewMemory: 'new-memory',
      Recap: 'recap/:childId/:month',
      Export: 'export',
      Memory: 'memory/:id',
      EditMemory: 'memory/:id/edit',
      RecentlyDeleted: 'recently-deleted',
      Gallery: 'gallery',
    },
  },
};
