/** Points the address bar at Home. The next navigator opens whatever it shows. */
export function resetAddress(): void {
  history.replaceState(null, '', '/app/');
}
