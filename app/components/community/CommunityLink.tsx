export function CommunityLink() {
  return null;
}
