import type { ViewTree } from '../views/ViewTree';
import type { OperatingSystem } from './OperatingSystem';

/** The share of the window's height that the keyboard leaves uncovered. */
const UNCOVERED_FRACTION = 0.6;

/** It covers the window without resizing or scrolling anything, as on iOS and on edge-to-edge Android. */
export class SoftwareKeyboard {
  private focusedTag: number | null = null;

  constructor(
    private readonly system: OperatingSystem,
    private readonly tree: ViewTree,
  ) {}

  /** Returns the window coordinate of the keyboard's top edge. */
  getTop(): number {
    return Math.round(this.system.window.height * (this.focusedTag === null ? 1 : UNCOVERED_FRACTION));
  }

  /** With a null `tag`, it hides the keyboard. */
  setFocus(tag: number | null): void {
    if (tag === this.focusedTag) return;
    if (this.focusedTag !== null) this.tree.dispatchEvent(this.focusedTag, 'topBlur');
    if (tag !== null) this.tree.dispatchEvent(tag, 'topFocus');
    this.focusedTag = tag;
    const { width, height } = this.system.window;
    const endCoordinates = { screenX: 0, screenY: this.getTop(), width, height: height - this.getTop() };
    for (const phase of this.system.isIos ? ['Will', 'Did'] : ['Did']) {
      this.system.emitEvent(`keyboard${phase}${tag === null ? 'Hide' : 'Show'}`, { endCoordinates, duration: 0 });
    }
  }

  /** Hides the keyboard if its field has been unmounted. Returns whether it did. */
  releaseUnmountedField(): boolean {
    const isUnmounted = this.focusedTag !== null && !this.tree.getNode(this.focusedTag);
    if (isUnmounted) this.setFocus(null);
    return isUnmounted;
  }
}
