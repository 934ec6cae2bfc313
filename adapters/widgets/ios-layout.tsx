import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  multilineTextAlignment,
  padding,
  resizable,
  shapes,
  strokeBorder,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetSize } from '@/domain/widgets/layout';
import type { Scheme } from '@/lib/theme/palette';
import type { WidgetBox, WidgetText } from '@/services/home-widgets';

type IosBox = Omit<WidgetBox, 'children' | 'target'> & { children: IosNode[]; link?: { url: string; label: string } };
export type IosNode = IosBox | WidgetText | { type: 'picture'; size: number; index: number };

/** Empty in the placeholder that iOS shows while it loads a widget. */
export type IosWidgetProps = Partial<Record<WidgetSize, Record<Scheme, IosNode>> & { pictures: string[] }>;

/**
 * Runs as text in the widget's own JavaScript context, which has @expo/ui and nothing else of this file.
 * A press is a link, since a button there could flip its picture but never reach a device.
 */
export function iosLayout(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  // A tinted home screen keeps only opacity, and an opaque disc would swallow its glyph.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';

  function drawBox(box: IosBox, isRoot: boolean): ReactElement {
    const alignment = box.centred ? 'center' : 'leading';
    const cornerRadius = box.radius ?? 0;
    const modifiers = [padding({ horizontal: box.paddingX ?? 0, vertical: box.paddingY ?? 0 })];
    if (box.size === 'fill') {
      modifiers.push(frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity, alignment }));
    } else if (box.size) {
      modifiers.push(frame({ width: box.size, height: box.size, alignment }));
    }
    if (box.color) {
      const fill = background(isTinted ? '#FFFFFF24' : box.color, shapes.roundedRectangle({ cornerRadius }));
      modifiers.push(isRoot ? containerBackground(box.color, 'widget') : fill);
    }
    if (box.edge && (box.edge.dashed || !isTinted)) {
      const style = { lineWidth: 1, dash: box.edge.dashed ? [4, 3] : [] };
      modifiers.push(strokeBorder({ content: box.edge.color, style, shape: 'roundedRectangle', cornerRadius }));
    }
    const children = box.children.length > 0 ? box.children.map((child) => draw(child, false)) : <Spacer />;
    const stack =
      box.type === 'row' ? (
        <HStack spacing={box.gap ?? 0} modifiers={modifiers}>
          {children}
        </HStack>
      ) : (
        <VStack spacing={box.gap ?? 0} alignment={alignment} modifiers={modifiers}>
          {children}
        </VStack>
      );
    if (!box.link) return stack;
    return (
      <Link destination={box.link.url} modifiers={[accessibilityLabel(box.link.label)]}>
        {stack}
      </Link>
    );
  }

  function draw(node: IosNode, isRoot: boolean): ReactElement {
    if (node.type === 'picture') {
      const modifiers = [resizable(), frame({ width: node.size, height: node.size })];
      return <Image uiImage={props.pictures?.[node.index]} modifiers={modifiers} />;
    }
    if (node.type !== 'text') return drawBox(node, isRoot);
    const face = font({ size: node.size, weight: node.bold ? 'bold' : 'medium' });
    return (
      <Text modifiers={[face, foregroundStyle(node.color), lineLimit(node.lines), multilineTextAlignment('leading')]}>
        {node.text}
      </Text>
    );
  }

  const looks = environment.widgetFamily === 'systemLarge' ? props.large : props.medium;
  if (looks) return draw(looks[environment.colorScheme ?? 'light'], true);
  return <Text modifiers={[containerBackground('#80808020', 'widget')]}>Domaplan</Text>;
}
