import type { ShareLink } from '@planner/shared';
import { showToast } from '@/components/toast';
import { copyText } from '@/device/clipboard';

export async function copyLink({ url }: ShareLink): Promise<void> {
  if (!(await copyText(url))) throw new Error('It couldn’t be copied. Select the address instead.');
  showToast('Link copied');
}
