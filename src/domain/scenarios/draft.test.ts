import { editedFields, withActions } from './draft';

const action = (deviceId, value = true) => ({ deviceId, control: 'on', value });
const [a, b, c] = ['a', 'b', 'c'].map((id) => action(id));

test('an edited action keeps its place, and a control is set once', () => {
  expect(withActions([a, b], [c], a)).toEqual([c, b]);
  expect(withActions([a, b], [action('a', false), c])).toEqual([action('a', false), b, c]);
  expect(withActions([a, b, c], [action('c', false)], a)).toEqual([action('c', false), b]);
});

test('a save writes only what changed, and keeps the actions of devices that are not here', () => {
  const opened = { name: 'Evening', actions: [a], trigger: null, enabled: true, runsOn: null };
  expect(editedFields(opened, { ...opened, name: 'Night' }, [c])).toEqual({ name: 'Night' });
  expect(editedFields(opened, { ...opened, actions: [b] }, [c])).toEqual({ actions: [b, c] });
});
