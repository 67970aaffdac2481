export const WEARER_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const WEARER_CODE_LENGTH = 8;

const WEARER_CODE_PATTERN = new RegExp(
  `^[${WEARER_CODE_ALPHABET}]{${WEARER_CODE_LENGTH}}$`,
);

export function isWearerCode(code: string): boolean {
  return WEARER_CODE_PATTERN.test(code);
}

/** Splits `code` into two groups for display: `K7QM 4XP2`. */
export function formatWearerCode(code: string): string {
  const groupLength = WEARER_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
