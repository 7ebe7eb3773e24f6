export function DataPackRow(): null {
  return null;
}
