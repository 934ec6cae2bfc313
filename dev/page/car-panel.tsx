import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { CarItem } from '@/services/car-screen';

import { carPresses, headUnit } from '../stand-ins/car';

function GridItem({ id, name, status, picture }: CarItem): ReactElement {
  return (
    <Touchable
      label={`${name}, ${status}`}
      style={{ width: '33.3%', alignItems: 'center', padding: 6 }}
      onPress={() => carPresses.emit(id)}
    >
      <Image aria-hidden source={picture} style={{ marginBottom: 6 }} />
      <Text variant="control" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {status}
      </Text>
    </Touchable>
  );
}

function Display(): ReactElement | undefined {
  const { view, prompt } = useStore(headUnit);
  if (prompt) {
    return (
      <>
        <Text variant="heading">{prompt.title}</Text>
        <Text>{prompt.message}</Text>
        {prompt.action !== undefined && <Button label={prompt.action} onPress={() => prompt.answer(true)} />}
        <Button tone="sunken" label={prompt.dismiss} onPress={() => prompt.answer(false)} />
      </>
    );
  }
  return (
    view && (
      <>
        <Text variant="heading">{view.title}</Text>
        {'items' in view ? (
          <View style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
            {view.items.map((item) => (
              <GridItem key={item.id} {...item} />
            ))}
          </View>
        ) : (
          <>
            <Text variant="label">{view.heading}</Text>
            <Text>{view.message}</Text>
          </>
        )}
      </>
    )
  );
}

export function CarPanel(): ReactElement {
  const connected = useStore(headUnit, (state) => state.connected);
  return (
    <RowGroup title="Car">
      <SwitchRow label="Car connected" on={connected} onChange={(on) => headUnit.setState({ connected: on })} />
      {connected && (
        <View role="group" aria-label="Car screen" style={{ padding: 16, gap: 10 }}>
          <Display />
        </View>
      )}
    </RowGroup>
  );
}
