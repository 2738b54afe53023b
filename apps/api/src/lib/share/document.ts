import { createHash } from 'node:crypto';
import type { Refusal } from '@planner/shared/backend';
import { Markup, markup } from '@planner/shared';
import { textReply } from '../http';
import { STYLES } from './styles';

const POLICY = [
  "default-src 'none'",
  "img-src 'self' data:",
  "media-src 'self'",
  `style-src 'sha256-${createHash('sha256').update(STYLES).digest('base64')}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** For everything on a link. Nothing is stored, so every view asks the server again. */
export const LINK_HEADERS = {
  'cache-control': 'private, no-store',
  'x-robots-tag': 'noindex, nofollow, noarchive',
  'cross-origin-resource-policy': 'same-origin',
};

export function pageReply(title: string, content: Markup, status = 200): Response {
  const page = markup`<!doctype html><html lang="en-GB"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow"><meta name="referrer" content="no-referrer">
    <title>${title}</title><link rel="icon" href="data:,">
    <style>${new Markup(STYLES)}</style></head><body><main>${content}</main></body></html>`;
  return textReply(page.text, status, {
    ...LINK_HEADERS,
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': POLICY,
  });
}

/** A relative reads refusals in a browser, so they are pages and not JSON. */
export function refusalPage({ status }: Refusal): Response {
  const [title, advice] =
    status === 404
      ? ['This link is no longer active', 'Ask the person who sent it to you for a new one.']
      : ['This page isn’t available just now', 'Please try again in a few minutes.'];
  return pageReply(
    title,
    markup`<header class="notice"><h1>${title}</h1><p>${advice}</p></header>`,
    status,
  );
}
