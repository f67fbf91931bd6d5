export function FoodLinks() {
  return null;
}
