export function ReportLink() {
  return null;
}
