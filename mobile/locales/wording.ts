/** One area's texts. The types make Japanese have every key that English has. */
export function wording<Texts>(en: Texts, ja: NoInfer<Texts>): { en: Texts; ja: Texts } {
  return { en, ja };
}
