export function DataPackScreen(): null {
  return null;
}
