export function MarketLink() {
  return null;
}
