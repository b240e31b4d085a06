import winston from 'winston';

export const createLogger = ({ level = 'info', stream = process.stdout } = {}) =>
  winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Stream({ stream })],
  });

/** An error without its message, which can quote a value from a request or a document. */
export const loggable = (error) => ({
  error: error.name,
  code: error.code,
  constraint: error.constraint,
  stack: error.stack?.match(/^ {4}at .*$/gm)?.map((frame) => frame.trim()),
});
