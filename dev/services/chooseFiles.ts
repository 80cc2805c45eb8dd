/** Opens the browser's file chooser. Resolves to an empty list if the user cancels. */
export function chooseFiles(options: { accept?: string; multiple?: boolean } = {}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { ...options, type: 'file', hidden: true });
  // A detached input can be garbage-collected while the chooser is open.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}
