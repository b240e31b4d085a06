import path from 'node:path';
import dotenv from 'dotenv';
import { z } from 'zod';

const address = (protocol, example) => z.url({ protocol, error: `must look like ${example}` });

const ENVIRONMENT = z.object({
  DATABASE_URL: z.string('must name the PostgreSQL database'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: address(/^https?$/, 'https://records.firm.example'),
  FILES_DIR: z.string('must name the folder that holds documents'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.firm.example'),
  MAIL_FROM: z.string('must give the sender of mail'),
  LIBREOFFICE_PATH: z.string().default('soffice'),
  SMS_URL: address(/^https?$/, 'https://sms.firm.example/messages').optional(),
  SMS_TOKEN: z.string().optional(),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
});

class SettingsError extends Error {}

export const readSettings = (environment) => {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data: env, error } = ENVIRONMENT.safeParse(given);
  if (error) {
    const problems = error.issues.map(({ path: [name], message }) => `  ${name}: ${message}`);
    throw new SettingsError(['Check these settings against .env.example:', ...problems].join('\n'));
  }

  const publicUrl = env.PUBLIC_URL.replace(/\/$/, '');
  return {
    databaseUrl: env.DATABASE_URL,
    port: env.PORT,
    host: env.HOST,
    publicUrl,
    appUrl: `${publicUrl}/app`,
    appDir: path.resolve(import.meta.dirname, '../../dist'),
    filesDir: path.resolve(env.FILES_DIR),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    libreOfficePath: env.LIBREOFFICE_PATH,
    smsUrl: env.SMS_URL,
    smsToken: env.SMS_TOKEN,
    trustedProxies: env.TRUSTED_PROXIES,
  };
};

/** The settings of this process, from its environment and `.env`. Exits if they are not usable. */
export const loadSettings = () => {
  dotenv.config({ quiet: true });
  try {
    return readSettings(process.env);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(error.message);
    return process.exit(1);
  }
};
