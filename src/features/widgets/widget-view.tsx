import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { WidgetSize } from '@/domain/widgets/layout';
import type { WidgetPress } from '@/domain/widgets/links';
import type { WidgetBox, WidgetNode } from '@/services/home-widgets';

/** As on a phone that is 390 pt wide. */
const WIDTH = 338;
const HEIGHTS: Record<WidgetSize, number> = { medium: 158, large: 354 };

type OnPress = (press: WidgetPress) => void;

function styleOf({ type, size, centred, gap, paddingX, paddingY, radius, color, edge }: WidgetBox): ViewStyle {
  const across = centred ? 'center' : undefined;
  return {
    ...(size === 'fill' ? { flex: 1, alignSelf: 'stretch' } : { width: size, height: size }),
    ...(edge && { borderWidth: 1, borderColor: edge.color, borderStyle: edge.dashed ? 'dashed' : 'solid' }),
    flexDirection: type,
    justifyContent: type === 'row' ? across : 'center',
    alignItems: type === 'row' ? 'center' : across,
    gap,
    paddingHorizontal: paddingX,
    paddingVertical: paddingY,
    borderRadius: radius,
    backgroundColor: color,
  };
}

function Shape({ node, onPress }: { node: WidgetNode; onPress: OnPress }): ReactElement {
  if (node.type === 'glyph') {
    return (
      <Svg aria-hidden width={node.size} height={node.size} viewBox="0 0 24 24">
        <Path d={node.path} fill={node.color} />
      </Svg>
    );
  }
  if (node.type === 'text') {
    return (
      <Text
        allowFontScaling={false}
        numberOfLines={node.lines}
        className={node.bold ? 'font-bold' : 'font-medium'}
        style={{ color: node.color, fontSize: node.size, lineHeight: Math.round(node.size * 1.22) }}
      >
        {node.text}
      </Text>
    );
  }
  const { target } = node;
  const children = node.children.map((child, at) => <Shape key={at} node={child} onPress={onPress} />);
  if (!target) return <View style={styleOf(node)}>{children}</View>;
  return (
    <Touchable
      role={target.checked === undefined ? 'button' : 'switch'}
      aria-checked={target.checked}
      label={target.label}
      style={styleOf(node)}
      onPress={() => onPress(target.press)}
    >
      {children}
    </Touchable>
  );
}

type WidgetViewProps = { label: string; size: WidgetSize; drawing: WidgetBox; onPress: OnPress };

export function WidgetView({ label, size, drawing, onPress }: WidgetViewProps): ReactElement {
  return (
    <View
      role="group"
      aria-label={label}
      className="w-full self-center rounded-3xl shadow-float"
      style={{ maxWidth: WIDTH, height: HEIGHTS[size] }}
    >
      <Shape node={drawing} onPress={onPress} />
    </View>
  );
}
