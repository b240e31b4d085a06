import path from 'node:path';
import cookieParser from 'cookie-parser';
import express from 'express';
import { z } from 'zod';
import * as wording from '../services/portal/wording.js';
import { explainError } from './errorHandler.js';
import { cookieOptions, csrfTokenFor, sessionTokenOf } from './portalSession.js';

const fromRoot = (name) => path.resolve(import.meta.dirname, '../..', name);

// EJS looks for an include in these folders only when they come as a list.
export const PORTAL_VIEWS = [fromRoot('backend/views/admin')];

const NOTICE_COOKIE = 'muniment_notice';
const noticeSchema = z.object({ text: z.string(), tone: z.string() });

/** Goes to a page, which shows the text once. */
export const redirectWithNotice = (req, res, to, text, tone = 'success') =>
  res.cookie(NOTICE_COOKIE, { text, tone }, cookieOptions(req)).redirect(303, to);

const takeNotice = (req, res, next) => {
  res.locals.notice = noticeSchema.safeParse(req.cookies[NOTICE_COOKIE]).data;
  if (res.locals.notice) res.clearCookie(NOTICE_COOKIE, cookieOptions(req));
  next();
};

/** What every view can use. A refused form sets `problem` and `typed`. */
const viewHelpers = (req) => {
  const [pagePath] = req.originalUrl.split('?');
  return {
    ...wording,
    formatMoment: (moment) => wording.formatMoment(moment, req.user.timeZone),
    appUrl: req.context.settings.appUrl,
    csrfToken: csrfTokenFor(sessionTokenOf(req)),
    pagePath,
    query: req.query,
    problem: null,
    typed: {},
    withQuery: (changes, target = pagePath) => {
      const kept = Object.entries({ ...req.query, ...changes }).filter(([, value]) => value);
      return kept.length > 0 ? `${target}?${new URLSearchParams(kept)}` : target;
    },
  };
};

export const portalPages = express
  .Router()
  .use('/assets', express.static(fromRoot('backend/public/admin')))
  .use('/assets', express.static(fromRoot('assets')))
  .use(cookieParser(), express.urlencoded({ limit: '200kb' }), takeNotice)
  .use((req, res, next) => {
    Object.assign(res.locals, viewHelpers(req));
    next();
  });

export const portalErrorPage = (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const { refusal, status } = explainError(error, req);
  if (refusal.code === 'unauthenticated') {
    const comesBack = req.method === 'GET' && req.url !== '/';
    const query = comesBack ? `?${new URLSearchParams({ next: req.originalUrl })}` : '';
    return res.redirect(303, `/admin/sign-in${query}`);
  }
  res.removeHeader('Content-Disposition');
  return res
    .status(status)
    .type('html')
    .render('error', { ...viewHelpers(req), status, message: refusal.message });
};
