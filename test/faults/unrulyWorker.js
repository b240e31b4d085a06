export const hang = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);

export const answer = () => 'done';

export const failWhenTold = (port) => {
  port.once('message', () => Promise.reject(new Error('Left running')));
};
