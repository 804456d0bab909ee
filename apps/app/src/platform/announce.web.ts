const SPOKEN_WITHIN = 7000;

/** Has a screen reader say something, once it has finished its sentence. */
export function announce(text: string): void {
  const line = Object.assign(document.createElement('p'), { textContent: text });
  document.getElementById('announcements')?.append(line);
  setTimeout(() => line.remove(), SPOKEN_WITHIN);
}
