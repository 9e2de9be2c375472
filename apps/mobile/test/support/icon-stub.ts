/** Icons are hidden from screen readers, so no test sees them, and drawing them is slow. */
export default function IconStub() {
  return null;
}
