import { rm } from 'node:fs/promises';
import { finished } from 'node:stream';
import multer from 'multer';
import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import { fileMissing, fileTooLarge, MAX_UPLOAD_BYTES } from '../../domain/uploads.js';
import { parse } from '../../domain/validation.js';
import { loggable } from '../config/logger.js';
import { inspectUpload } from '../services/documents/fileService.js';

const FORM_ALLOWANCE_BYTES = 1024 * 1024;

const nameSchema = z.object({ fileName: z.string().optional() });

const readForm = multer({
  storage: multer.diskStorage({
    destination: (req, _file, done) => done(null, req.context.files.incomingDir),
  }),
  defParamCharset: 'utf8',
  limits: {
    fileSize: MAX_UPLOAD_BYTES,
    files: 1,
    fields: 100,
    fieldSize: 10_000,
    fieldNestingDepth: 0,
  },
}).single('file');

const explain = (error) => {
  if (error.code === 'LIMIT_FILE_SIZE') return fileTooLarge();
  if (error.syscall) return error;
  return new Refusal('bad_request', 'Send a multipart form with one file, named "file"');
};

/** Streams the form's one file to disk as `req.file`, and removes it unless a service keeps it. */
export const receiveFile = (req, res, next) => {
  if (req.get('Content-Length') > MAX_UPLOAD_BYTES + FORM_ALLOWANCE_BYTES) throw fileTooLarge();
  readForm(req, res, (error) => {
    if (error) return next(explain(error));
    if (!req.file) return next(fileMissing());
    finished(res, () =>
      rm(req.file.path, { force: true }).catch((failure) =>
        req.context.logger.warn('An incoming file was left behind', loggable(failure)),
      ),
    );
    return next();
  });
};

const inspect = async (req, _res, next) => {
  req.upload = await inspectUpload(
    req.file.path,
    parse(nameSchema, req.body).fileName ?? req.file.originalname,
  );
  next();
};

/** Sets `req.upload` to a file in one of the five formats. */
export const receiveDocument = [receiveFile, inspect];
