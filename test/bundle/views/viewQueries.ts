import {
  getText,
  isDisplayed,
  isOverlay,
  isScrollView,
  isText,
  isTextInput,
  listNodes,
  type ViewNode,
} from './viewNode';
import type { ViewTree } from './ViewTree';

const DRAWN_VIEW_PATTERN = /ImageView|SvgView|WebView|PreviewView|Slider|Picker$|LinearGradient/;

const isExposed = (node: ViewNode) =>
  isDisplayed(node) &&
  !node.props.accessibilityElementsHidden &&
  node.props.importantForAccessibility !== 'no-hide-descendants';

/** Lists the views that a screen reader can reach: those of the topmost overlay, or else of the current screen. */
export function listExposedNodes(root: ViewNode): ViewNode[] {
  return listNodes(listNodes(root, isDisplayed).findLast(isOverlay) ?? root, isExposed);
}

export function getRole(node: ViewNode): unknown {
  return isTextInput(node) ? 'textbox' : (node.props.role ?? node.props.accessibilityRole);
}

export function getAccessibleName(node: ViewNode): string {
  if (typeof node.props.accessibilityLabel === 'string') return node.props.accessibilityLabel;
  return isText(node)
    ? getText(node)
    : node.children.filter(isExposed).map(getAccessibleName).filter(Boolean).join(' ');
}

function hasContent(node: ViewNode): boolean {
  if (isText(node)) return getText(node).trim() !== '';
  if (node.props.accessible || isTextInput(node) || DRAWN_VIEW_PATTERN.test(node.name)) return true;
  // An absolutely positioned child needs no room in its parent, unless the parent clips it.
  const isClipping = isScrollView(node) || node.props.overflow === 'hidden';
  const descendants = isClipping
    ? listNodes(node, isDisplayed).slice(1)
    : node.children.filter(child => isDisplayed(child) && child.props.position !== 'absolute');
  return descendants.some(hasContent);
}

/** Describes each displayed view that has content and no area. */
export function listCollapsedViews(tree: ViewTree): string[] {
  return listNodes(tree.root, isDisplayed).flatMap(node => {
    const { width, height } = tree.getFrame(node.tag);
    const isCollapsed = Math.min(width, height) < 1 && hasContent(node);
    return isCollapsed
      ? `${node.name} "${getAccessibleName(node).slice(0, 60)}" is collapsed to ${width} × ${height}`
      : [];
  });
}
