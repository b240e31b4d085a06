export const NO_PERCENT = '—';

// Rounds half up in integers: floating point makes 201 of 20,000 into 1.00%.
const hundredthsOfPercent = (part, whole) => (part * 20_000n + whole) / (whole * 2n);

/** "25.00%", or a dash where there is no whole. Takes whole numbers or BigInts. */
export const formatPercent = (part, whole) => {
  if (whole <= 0) return NO_PERCENT;
  const digits = String(hundredthsOfPercent(BigInt(part), BigInt(whole))).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}%`;
};

/** Drops trailing zeros only from an exact figure, so "100%" always means every share. */
export const formatShortPercent = (part, whole) => {
  const percent = formatPercent(part, whole);
  const isExact = whole > 0 && (BigInt(part) * 10_000n) % BigInt(whole) === 0n;
  return isExact ? percent.replace(/\.?0{1,2}%$/, '%') : percent;
};
