import { Empty } from '@/components/States';

export const LoadFailure = () => (
  <Empty picture="📦" title="The memories didn’t load" text="Close the app and open it again." />
);
