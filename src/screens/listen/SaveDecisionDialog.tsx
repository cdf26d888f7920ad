export function SaveDecisionDialog(): null {
  return null;
}
