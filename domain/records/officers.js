/** An officer serves through the whole of both the first and the last day. */
export const isServing = ({ startOn, endOn }, date) => startOn <= date && (!endOn || date <= endOn);
