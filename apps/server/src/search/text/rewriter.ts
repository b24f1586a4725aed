/** Applies the replacements in order. */
export const rewriter = (rules: [pattern: RegExp, replacement: string][]) => (text: string) =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
