/** One user action. `view` names the screen or dialog that it leads to, where that is worth checking. */
export interface NavigationStep {
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'textbox';
  name: RegExp;
  /** Typed into a textbox. */
  text?: string;
  /** The content of the file chosen in the picker that the step opens. */
  csvText?: string;
  view?: string;
}

/** A string matches a whole accessible name, or its part before a comma. */
export function activate(role, name, view?): NavigationStep {
  return { role, name: typeof name === 'string' ? new RegExp(`^${name}(,|$)`) : name, view };
}

export const press = (name, view?) => activate('button', name, view);
export const enterText = (name, text) => ({ ...activate('textbox', name), text });
export const visitDialog = (name, view) => [press(name, view), press('Close')];
export const visitForm = (name, view) => [press(name, view), press('Cancel')];
export const visitScreen = (name, view, ...steps) => [press(name, view), ...steps, press('Back')];
export const visitRecord = (kind, name, view) => [press(/^Type/), activate('radio', kind), ...visitForm(name, view)];
export const DISCARD_FORM = [press('Cancel'), press('Discard')];
export const OPEN_MORE = activate('tab', 'More');
