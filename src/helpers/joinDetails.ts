/** Joins the non-empty `parts` as "M.G. · OR 1". */
export default function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
