/** Returns the member's name, or their e-mail address until they have one. */
export function getMemberName({ name, email }: { name: string; email?: string | null }): string {
  return name || (email ?? '');
}
