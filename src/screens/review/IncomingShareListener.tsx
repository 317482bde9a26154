export function IncomingShareListener() {
  return null;
}
