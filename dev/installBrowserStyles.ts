/** Makes a multiline text input grow with its text, as it does on a phone. */
export function installBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
