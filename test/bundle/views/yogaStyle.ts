import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  type Node,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

type StyleSetter = (node: Node, value: never) => void;

const toPascalCase = (text: string) =>
  text.replace('nowrap', 'no-wrap').replace(/(?:^|-)(.)/g, (_match, letter: string) => letter.toUpperCase());

const createEnumSetter =
  (methodName: keyof Node, members: object): StyleSetter =>
  (node, value) =>
    Reflect.apply(node[methodName], node, [Reflect.get(members, toPascalCase(value))]);

const STYLE_SETTERS: Record<string, StyleSetter> = {
  alignContent: createEnumSetter('setAlignContent', Align),
  alignItems: createEnumSetter('setAlignItems', Align),
  alignSelf: createEnumSetter('setAlignSelf', Align),
  display: createEnumSetter('setDisplay', Display),
  flexDirection: createEnumSetter('setFlexDirection', FlexDirection),
  flexWrap: createEnumSetter('setFlexWrap', Wrap),
  justifyContent: createEnumSetter('setJustifyContent', Justify),
  overflow: createEnumSetter('setOverflow', Overflow),
  position: createEnumSetter('setPositionType', PositionType),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  inset: (node, value) => node.setPosition(Edge.All, value),
};

for (const name of 'width height minWidth minHeight maxWidth maxHeight flex flexGrow flexShrink flexBasis aspectRatio'.split(
  ' ',
)) {
  STYLE_SETTERS[name] = (node, value) => node[`set${toPascalCase(name)}` as 'setWidth'](value);
}

for (const edgeName of ['Left', 'Top', 'Right', 'Bottom', 'Start', 'End', 'Horizontal', 'Vertical', 'All'] as const) {
  const edge = Edge[edgeName];
  const suffix = edge === Edge.All ? '' : edgeName;
  STYLE_SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  STYLE_SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  STYLE_SETTERS[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
  if (edge <= Edge.Bottom) STYLE_SETTERS[edgeName.toLowerCase()] = (node, value) => node.setPosition(edge, value);
}

export function applyStyle(node: Node, props: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(props)) {
    if (value !== null && value !== undefined) STYLE_SETTERS[name]?.(node, value as never);
  }
}
