const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns the first letters of the first and last words of `name`, in any script. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(word => LETTER_OR_DIGIT.exec(word)?.[0] ?? []);

  return `${firstInitial}${otherInitials.pop() ?? ''}`.toUpperCase();
}
