import { deleteAccount } from '@/lib/account';
import { authenticate } from '@/lib/auth/sessions';
import { ok, route } from '@/lib/http';
import { services } from '@/lib/services';

export const DELETE = route(
  async (request) => {
    await deleteAccount(await authenticate(request), services().store);
    return ok();
  },
  { noDeadline: true },
);
