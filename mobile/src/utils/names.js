/** Returns the name to greet a member by: the first word that is not a title or initial, such as `dr.` or `Ns.`. */
export function getGivenName(displayName) {
  const words = displayName.split(/[\s,]+/);
  return words.find((word) => word.length > 2 && !word.endsWith('.')) ?? words[0].replace(/\.$/, '');
}
