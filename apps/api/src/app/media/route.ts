import { authenticate } from '@/lib/auth/sessions';
import { json, route } from '@/lib/http';
import { saveUpload } from '@/lib/media/upload';
import { services } from '@/lib/services';

export const POST = route(
  async (request) => {
    const { userId } = await authenticate(request);
    return json({ key: await saveUpload(services(), userId, request) });
  },
  { noDeadline: true },
);
