export function HomeHealthNotices() {
  return null;
}
