/** @type {import('next').NextConfig} */
export default {
  transpilePackages: ['@planner/shared', '@planner/db'],
  // The server compresses every reply itself, the web app's files included.
  compress: false,
  poweredByHeader: false,
  // Types have their own task, so that a start doesn't wait for them.
  typescript: { ignoreBuildErrors: true },
  images: { unoptimized: true },
};
