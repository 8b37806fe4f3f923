/** A failure whose message tells the user the cause and what to do. Anything else is a fault of ours. */
export class Refusal extends Error {}

/** Gives a user's path or title its quotation marks. */
export function quoted(text: string): string {
  return `“${text}”`;
}
