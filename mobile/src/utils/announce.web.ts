const LINGER_MS = 3000;

/** Has a screen reader say `text`, through the live region of `public/index.html`. */
export const announce = (text: string): void => {
  const message = document.createElement('p');
  message.textContent = text;
  document.getElementById('announcements')?.append(message);
  setTimeout(() => message.remove(), LINGER_MS);
};
