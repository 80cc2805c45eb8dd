/** One user action. `view` names the screen or dialog that it leads to, where that is worth checking. */
export interface NavigationStep {
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'textbox';
  name: RegExp;
  /** Typed into a textbox. */
  text?: string;
  /** The file chosen in the picker that the step opens. */
  file?: { name: string; bytes: Buffer };
  view?: string;
}

/** A string matches a whole accessible name, or its part before a comma. */
type Name = string | RegExp;

export function activateControl(role: NavigationStep['role'], name: Name, view?: string): NavigationStep {
  return { role, name: typeof name === 'string' ? new RegExp(`^${name}(,|$)`) : name, view };
}

export const pressButton = (name: Name, view?: string) => activateControl('button', name, view);
export const enterText = (name: Name, text: string) => ({ ...activateControl('textbox', name), text });
export const visitDialog = (name: Name, view?: string) => [pressButton(name, view), pressButton('Close')];
export const visitForm = (name: Name, view?: string) => [pressButton(name, view), pressButton('Cancel')];
export const visitScreen = (name: Name, view?: string, ...steps: NavigationStep[]) => [
  pressButton(name, view),
  ...steps,
  pressButton('Back'),
];
export const visitRecord = (kind: Name, name: Name, view?: string) => [
  pressButton(/^Type/),
  activateControl('radio', kind),
  ...visitForm(name, view),
];
export const DISCARD_FORM = [pressButton('Cancel'), pressButton('Discard')];
export const OPEN_MORE = activateControl('tab', 'More');
