import { rateLimits, type Db } from '@planner/db';
import { plural } from '@planner/shared';
import { Refusal } from '@planner/shared/backend';
import { eq, sql } from 'drizzle-orm';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { sign } from './signing';

const HOUR = 3600;

/** Counted in the database, so that they hold across copies and restarts. */
const SHARED_LIMITS = {
  codesPerEmail: { points: 10, seconds: HOUR },
  /** Apart from any one code's own attempts, so that asking for a new code buys no more guesses. */
  guessesPerEmail: { points: 15, seconds: HOUR },
  signInsPerAddress: { points: 200, seconds: HOUR },
  usesPerNonce: { points: 1, seconds: 24 * HOUR },
};
type SharedLimit = keyof typeof SHARED_LIMITS;

const REQUESTS_PER_MINUTE = 30_000;

function tooMany(secondsLeft: number): Refusal {
  const wait = plural(Math.max(1, Math.ceil(secondsLeft / 60)), 'minute');
  return new Refusal(429, 'too_many', `Too many tries. Wait ${wait}, then try again.`);
}

export type RateLimits = ReturnType<typeof createRateLimits>;

export function createRateLimits(db: Db, secret: string) {
  // Signed, so that the table holds no email or network address.
  const keyOf = (limit: SharedLimit, subject: string) =>
    sign(secret, 'limit', `${limit}:${subject}`);
  const requests = new RateLimiterMemory({ points: REQUESTS_PER_MINUTE, duration: 60 });

  /** Counts one use. The answer is how many seconds to wait, or 0 while within the limit. */
  async function count(limit: SharedLimit, subject: string): Promise<number> {
    const { points, seconds } = SHARED_LIMITS[limit];
    const expire = sql`now() + make_interval(secs => ${seconds})`;
    const lapsed = sql`${rateLimits.expire} <= now()`;
    const [used] = await db
      .insert(rateLimits)
      .values({ key: keyOf(limit, subject), points: 1, expire })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          points: sql`case when ${lapsed} then 1 else ${rateLimits.points} + 1 end`,
          expire: sql`case when ${lapsed} then ${expire} else ${rateLimits.expire} end`,
        },
      })
      .returning();
    if (!used || used.points <= points) return 0;
    return Math.max(1, (Date.parse(used.expire) - Date.now()) / 1000);
  }

  return {
    count,
    async enforce(limit: SharedLimit, subject: string): Promise<void> {
      const secondsLeft = await count(limit, subject);
      if (secondsLeft > 0) throw tooMany(secondsLeft);
    },
    async forget(limit: SharedLimit, subject: string): Promise<void> {
      await db.delete(rateLimits).where(eq(rateLimits.key, keyOf(limit, subject)));
    },
    /** Kept by each copy in memory: it only stops a runaway client, and must cost no query. */
    async enforceRequests(subject: string): Promise<void> {
      const { consumedPoints, msBeforeNext } = await requests.penalty(subject);
      if (consumedPoints > REQUESTS_PER_MINUTE) throw tooMany(msBeforeNext / 1000);
    },
  };
}
