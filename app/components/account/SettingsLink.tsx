export function SettingsLink() {
  return null;
}
